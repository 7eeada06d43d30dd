import { requireSuccess } from '../httpClient.js';

/** Returns `[dayOffset, path, body]` for each request, oldest first. */
function listRequests({ students, teams }) {
  const design = { language: 'ar', signatory: 'المدير التنفيذي: سعد الراشد' };
  return [
    [
      -17,
      '/posts',
      {
        type: 'news',
        title: 'أهلًا بكم في موسم الهمّة',
        bodyMd:
          'انطلق موسمنا بأربعة فرق وحماس كبير.\n\n## قبل أن تبدأ\n1. أبرز بطاقتك عند البوابة كل يوم.\n2. اختر شخصيتك وألوانها.\n3. اجمع العملات وأنفقها في المتجر.\n\n> على قدر أهل العزم تأتي العزائم',
      },
    ],
    [
      -11,
      '/posts',
      {
        type: 'honour',
        title: 'وسام الأمانة',
        bodyMd: 'وجد محفظة في الملعب فسلّمها للمشرف في الحال. بارك الله فيه.',
        personId: students[4].id,
      },
    ],
    [
      -9,
      '/certificate-batches',
      {
        ...design,
        template: 'najdi',
        title: 'شهادة مشاركة',
        bodyMd: 'تقديرًا للمشاركة الفاعلة في يوم التراث، مع أطيب الدعوات بدوام التوفيق.',
        teamIds: [teams[1].id, teams[2].id],
      },
    ],
    [
      -6,
      '/posts',
      {
        type: 'news',
        title: 'انطلاق دوري كرة القدم',
        bodyMd:
          'تقام المباريات بعد صلاة العصر في الملعب الرئيسي. للفائز **ثلاث نقاط** وللتعادل نقطة.',
      },
    ],
    [
      -3,
      '/certificate-batches',
      {
        ...design,
        template: 'emerald',
        title: 'شهادة شكر وتقدير',
        bodyMd: 'تقديرًا للتميّز في مسابقة حفظ جزء عمّ، مع أطيب الدعوات بدوام التوفيق والنجاح.',
        personIds: students.slice(0, 5).map((student) => student.id),
      },
    ],
    [
      -2,
      '/posts',
      {
        type: 'news',
        title: 'استعدّوا للرحلة القادمة',
        bodyMd:
          'نتجمّع عند البوابة **قبل الانطلاق بربع ساعة**. أحضر معك:\n\n- بطاقتك\n- قارورة ماء وقبعة\n- حذاءً مريحًا للمشي',
      },
    ],
    [
      -1,
      '/posts',
      {
        type: 'honour',
        title: 'نجم الأسبوع',
        bodyMd: 'حضر كل الأنشطة في وقتها، وساعد زملاءه في **ترتيب المكتبة**.',
        personId: students[2].id,
      },
    ],
  ];
}

export async function seedNews(demo) {
  for (const [dayOffset, path, body] of listRequests(demo)) {
    demo.server.clock.set(demo.getInstant(dayOffset, '19:30'));
    await requireSuccess(demo.supervisors[0].api.post(path, body));
  }
}
