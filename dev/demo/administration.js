// Every shop, VAT number and contact detail here is invented.
import sharp from 'sharp';
import { buildFormData, requireSuccess } from '../httpClient.js';
import { buildInvoiceQr, buildSamplePdf } from '../sampleFiles.js';

// [dayOffset, studentIndex, seller, description, total, vat, status]
const EXPENSES = [
  [-14, 0, 'مكتبة الأفق', 'كتب مسابقة القراءة', '862.50', '112.50', 'approved'],
  [-12, 2, 'ركن الرياضي', 'كرات وأقماع تدريب', '1380.00', '180.00', 'approved'],
  [-8, 0, 'تموينات الحي', 'ضيافة الأمسية الشعرية', '207.00', '27.00', 'rejected'],
  [-6, 2, 'مطبعة الوادي', 'قمصان فرق الدوري', '2530.00', '330.00', 'approved'],
  [-2, 0, 'مطبعة الوادي', 'طباعة مجلة الموسم', '448.50', '58.50'],
  [-1, 2, 'ركن الرياضي', 'كؤوس وميداليات', '747.50', '97.50'],
];

// [dayOffset, direction, category, fund, amount, description]
const LEDGER_ENTRIES = [
  [-70, 'income', 'donations', 'unrestricted', '12500', 'تبرعات حملة الموسم'],
  [-66, 'outgoing', 'supplies', 'unrestricted', '4320.75', 'تجهيز قاعات الأنشطة'],
  [-40, 'income', 'grants', 'restricted', '25000', 'منحة برنامج القيادات الشابة'],
  [-36, 'outgoing', 'rent', 'unrestricted', '9000', 'إيجار المقر والملعب'],
  [-17, 'income', 'fees', 'unrestricted', '9600', 'رسوم تسجيل الطلاب'],
  [-7, 'outgoing', 'programs', 'restricted', '7800', 'مدرب دورة القيادة'],
  [-4, 'outgoing', 'transport', 'unrestricted', '1850', 'حافلات رحلة الدرعية'],
  [0, 'income', 'sponsorship', 'unrestricted', '6000', 'رعاية دوري الموسم'],
];

// [dayOffset, title, isPublished, decisionTitles]
const MEETINGS = [
  [-120, 'اجتماع الجمعية العمومية العادي', true, ['اعتماد القوائم المالية السنوية']],
  [
    -25,
    'اجتماع مجلس الإدارة الرابع',
    true,
    ['اعتماد ميزانية موسم الهمّة', 'إقرار سياسة حماية الطفل'],
  ],
  [-5, 'اجتماع اللجنة التنفيذية', false, []],
];

// [dayOffset, title, done]
const COMPLIANCE_ITEMS = [
  [-3, 'رفع التقرير المالي الربعي', false],
  [4, 'سداد اشتراكات التأمينات الاجتماعية', false],
  [21, 'تجديد شهادة السلامة للمقر', false],
  [75, 'تجديد ترخيص الجمعية', false],
  [-20, 'إفصاح أعضاء المجلس عن تعارض المصالح', true],
  [-110, 'إيداع القوائم المالية المدققة', true],
];

const SITE_PROFILE = {
  profileMd: `جمعية أهلية في الرياض تُعنى ببناء شخصية الناشئة، عبر مواسم تجمع **التعلّم والرياضة والتطوع** في صحبة صالحة وبيئة آمنة.

> رؤيتنا: جيل واثق بنفسه، معتزّ بقيمه، نافع لمجتمعه.

## برامجنا
- المواسم الشتوية والصيفية
- برنامج القيادات الشابة
- الدوري الرياضي والرحلات الاستكشافية`,
  englishName: 'Ruwwad Al-Ghad Youth Association',
  englishProfileMd: `A non-profit association in Riyadh that builds young people's character through seasons of **learning, sport and volunteering**, in good company and a safe place.

> Our vision: a confident generation, proud of its values and useful to its community.

## Our programmes
- Winter and summer seasons
- Young leaders programme
- Sports league and discovery trips`,
  licenceNumber: '0000',
  contactPhone: '0110000000',
  contactEmail: 'info@demo.example',
  websiteUrl: 'https://demo.example',
  address: 'حي النرجس، الرياض',
};

/** Renders Pango `markup` as a PNG on white. */
function renderTextImage(markup, margin) {
  return sharp({ text: { text: markup, align: 'centre', dpi: 160, spacing: 14, rgba: true } })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'white' })
    .png()
    .toBuffer();
}

async function seedExpenses({ server, admin, students, getInstant }) {
  for (const [dayOffset, studentIndex, seller, description, total, vat, status] of EXPENSES) {
    const issuedAt = getInstant(dayOffset, '16:10').toISOString();
    const lines = [
      `<big><b>${seller}</b></big>`,
      'فاتورة ضريبية مبسطة\n',
      `${description}\n`,
      `VAT 15%: ${vat}`,
      `<big><b>SAR ${total}</b></big>`,
    ];
    const formData = buildFormData({
      amount: total,
      description,
      invoiceQr: buildInvoiceQr({ seller, issuedAt, total, vat }),
      invoice: await renderTextImage(lines.join('\n'), 70),
    });
    server.clock.set(getInstant(dayOffset, '17:30'));
    const { id } = await requireSuccess(students[studentIndex].api.post('/expenses', formData));
    if (status) {
      const note = status === 'rejected' ? 'الضيافة مغطاة من ميزانية الجمعية' : undefined;
      server.clock.set(getInstant(dayOffset, '20:15'));
      await requireSuccess(admin.api.post(`/expenses/${id}/decision`, { status, note }));
    }
  }
}

async function seedPrizes({ server, committees, supervisors, students, getInstant }) {
  server.clock.set(getInstant(-1, '21:00'));
  const prize = { committeeId: committees[0].id, note: 'جائزة مسابقة القراءة' };
  for (const [student, amount] of [
    [students[6], 80],
    [students[0], 50],
  ]) {
    await requireSuccess(
      supervisors[0].api.post('/prizes', { ...prize, personId: student.id, amount }),
    );
  }
}

async function seedLedger({ admin, getDay }) {
  for (const [dayOffset, direction, category, fund, amount, description] of LEDGER_ENTRIES) {
    const entry = { direction, category, fund, amount, description, date: getDay(dayOffset) };
    const document = new File([buildSamplePdf(`Voucher: SAR ${amount}`)], 'سند.pdf');
    await requireSuccess(admin.api.post('/ledger-entries', buildFormData({ ...entry, document })));
  }
}

async function seedGovernance({ admin, getDay }) {
  function addItem(item) {
    const document = new File([buildSamplePdf()], `${item.title}.pdf`);
    return requireSuccess(
      admin.api.post('/governance-items', buildFormData({ ...item, document })),
    );
  }

  for (const [dayOffset, meetingTitle, isPublished, decisionTitles] of MEETINGS) {
    const date = getDay(dayOffset);
    const meeting = await addItem({ kind: 'meeting', title: meetingTitle, date, isPublished });
    for (const title of decisionTitles) {
      await addItem({ kind: 'decision', meetingId: meeting.id, title, date, isPublished });
    }
  }
}

async function seedCompliance({ admin, getDay }) {
  for (const [dayOffset, title, done] of COMPLIANCE_ITEMS) {
    await requireSuccess(
      admin.api.post('/compliance-items', { title, done, dueDate: getDay(dayOffset) }),
    );
  }
}

async function seedSite({ admin }) {
  const logo = await renderTextImage(
    '<span size="44pt" weight="bold" color="#0F766E">الغد</span>',
    32,
  );
  await requireSuccess(admin.api.patch('/association', buildFormData({ ...SITE_PROFILE, logo })));
}

export async function seedAdministration(demo) {
  await seedExpenses(demo);
  await seedPrizes(demo);
  demo.server.clock.reset();
  await Promise.all([seedLedger(demo), seedGovernance(demo), seedCompliance(demo), seedSite(demo)]);
}
