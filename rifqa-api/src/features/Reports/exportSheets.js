const defineLabel = (en, ar) => ({ en, ar });

/** `type` is a key of COLUMN_TYPES in workbook.js. */
const defineColumn = (key, en, ar, type = 'text') => ({ key, header: { en, ar }, type });

/** A column whose stored values are shown through `valueLabels`. */
const defineEnumColumn = (key, en, ar, valueLabels) => ({
  ...defineColumn(key, en, ar, 'shortText'),
  valueLabels,
});

const NAME_COLUMN = defineColumn('displayName', 'Name', 'الاسم');
const TEAM_COLUMN = defineColumn('team', 'Team', 'الفريق', 'shortText');
const ACTOR_COLUMN = defineColumn('actor', 'Recorded by', 'بواسطة');

export const EXPORT_SHEETS = {
  participants: {
    title: defineLabel('Participants', 'المشاركون'),
    columns: [
      NAME_COLUMN,
      defineEnumColumn('role', 'Role', 'الدور', {
        student: defineLabel('Student', 'طالب'),
        supervisor: defineLabel('Supervisor', 'مشرف'),
        admin: defineLabel('Admin', 'إداري'),
      }),
      TEAM_COLUMN,
      defineColumn('committee', 'Committee', 'اللجنة', 'shortText'),
      defineColumn('phone', 'Phone', 'الجوال', 'shortText'),
      defineColumn('email', 'Email', 'البريد الإلكتروني'),
      defineColumn('cardNumber', 'Card number', 'رقم البطاقة', 'shortText'),
      defineEnumColumn('cardStatus', 'Card status', 'حالة البطاقة', {
        active: defineLabel('Active', 'فعّالة'),
        revoked: defineLabel('Revoked', 'ملغاة'),
      }),
      defineColumn('balance', 'Balance', 'الرصيد', 'integer'),
    ],
  },
  attendance: {
    title: defineLabel('Attendance', 'الحضور'),
    columns: [
      defineColumn('activity', 'Activity', 'النشاط'),
      defineColumn('startsAt', 'Starts', 'وقت البدء', 'dateTime'),
      NAME_COLUMN,
      TEAM_COLUMN,
      defineEnumColumn('status', 'Status', 'الحالة', {
        present: defineLabel('Present', 'حاضر'),
        excused: defineLabel('Excused', 'مستأذن'),
        absent: defineLabel('Absent', 'غائب'),
      }),
      defineColumn('markedAt', 'Marked at', 'وقت التحضير', 'dateTime'),
    ],
  },
  coins: {
    title: defineLabel('Coins', 'العملات'),
    columns: [
      defineColumn('createdAt', 'Time', 'الوقت', 'dateTime'),
      defineEnumColumn('kind', 'Kind', 'النوع', {
        salary: defineLabel('Salary', 'راتب'),
        grant: defineLabel('Grant', 'منحة'),
        purchase: defineLabel('Store order', 'طلب من المتجر'),
        transfer: defineLabel('Transfer', 'تحويل'),
        counter: defineLabel('Counter sale', 'نقطة البيع'),
        fine: defineLabel('Fine', 'غرامة'),
        refund: defineLabel('Refund', 'استرداد'),
      }),
      defineColumn('sender', 'From', 'من'),
      defineColumn('recipient', 'To', 'إلى'),
      defineColumn('amount', 'Amount', 'المبلغ', 'integer'),
      defineColumn('fee', 'Customs', 'الجمارك', 'integer'),
      ACTOR_COLUMN,
      defineColumn('note', 'Note', 'ملاحظة'),
    ],
  },
  finance: {
    title: defineLabel('Finance', 'المالية'),
    columns: [
      defineColumn('date', 'Date', 'التاريخ', 'date'),
      defineEnumColumn('direction', 'Type', 'النوع', {
        income: defineLabel('Income', 'إيراد'),
        outgoing: defineLabel('Outgoing', 'مصروف'),
      }),
      defineColumn('amount', 'Amount (SAR)', 'المبلغ (ر.س)', 'riyals'),
      defineEnumColumn('category', 'Category', 'التصنيف', {
        donations: defineLabel('Donations', 'تبرعات'),
        grants: defineLabel('Grants', 'منح'),
        fees: defineLabel('Fees', 'رسوم'),
        sponsorship: defineLabel('Sponsorship', 'رعاية'),
        endowment: defineLabel('Endowment', 'أوقاف'),
        programs: defineLabel('Programmes', 'برامج'),
        salaries: defineLabel('Salaries', 'رواتب'),
        rent: defineLabel('Rent', 'إيجار'),
        transport: defineLabel('Transport', 'نقل'),
        supplies: defineLabel('Supplies', 'مستلزمات'),
        hospitality: defineLabel('Hospitality', 'ضيافة'),
        committees: defineLabel('Committees', 'اللجان'),
        other: defineLabel('Other', 'أخرى'),
      }),
      defineEnumColumn('fund', 'Fund', 'نوع المال', {
        restricted: defineLabel('Restricted', 'مقيّد'),
        unrestricted: defineLabel('Unrestricted', 'غير مقيّد'),
      }),
      defineColumn('description', 'Description', 'البيان'),
      defineColumn('season', 'Season', 'الموسم', 'shortText'),
      ACTOR_COLUMN,
    ],
  },
};
