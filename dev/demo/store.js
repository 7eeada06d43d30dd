import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MINUTE_MS } from 'rifqa-core';
import { buildFormData, requireSuccess } from '../httpClient.js';

const RASTERIZER_PATH = fileURLToPath(new URL('./rasterizeStorePictures.js', import.meta.url));

const ITEMS_BY_PICTURE = {
  juice: { name: 'عصير برتقال', priceCoins: 5, stock: 48 },
  chocolate: { name: 'لوح شوكولاتة', priceCoins: 6, stock: 30 },
  iceCream: { name: 'آيس كريم', priceCoins: 8, stock: 24 },
  notebook: { name: 'دفتر الموسم', priceCoins: 15, stock: 4 },
  pencils: { name: 'أقلام تلوين', priceCoins: 18, stock: 1 },
  bottle: { name: 'مطّارة رياضية', priceCoins: 35, stock: 10 },
  cap: { name: 'قبعة الفريق', priceCoins: 45, stock: 12 },
  football: { name: 'كرة قدم', priceCoins: 120, stock: 3 },
  backpack: { name: 'حقيبة رحلات', priceCoins: 200, stock: 2 },
};

const VIOLATION_TYPES = [
  { name: 'التأخر عن الموعد', fineCoins: 3 },
  { name: 'إهمال النظافة', fineCoins: 5 },
  { name: 'استخدام الجوال أثناء النشاط', fineCoins: 5 },
  { name: 'ألفاظ غير لائقة', fineCoins: 10 },
];

async function rasterizePictures(pictureNames) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    RASTERIZER_PATH,
    ...pictureNames,
  ]);
  return JSON.parse(stdout).map((base64) => Buffer.from(base64, 'base64'));
}

async function addItems({ api }) {
  const images = await rasterizePictures(Object.keys(ITEMS_BY_PICTURE));
  const entries = Object.entries(ITEMS_BY_PICTURE).map(async ([pictureName, fields], index) => {
    const { id } = await requireSuccess(api.post('/store-items', fields));
    await requireSuccess(
      api.put(`/store-items/${id}/image`, buildFormData({ image: images[index] })),
    );
    return [pictureName, id];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function addPurchases({ server, students, supervisors: [supervisor], getInstant }, itemIds) {
  function createOrder(student, itemId, qty = 1) {
    server.clock.advance(17 * MINUTE_MS);
    return requireSuccess(student.api.post('/orders', { itemId, qty }));
  }

  server.clock.set(getInstant(-1, '16:00'));
  const collectedOrder = await createOrder(students[0], itemIds.juice, 2);
  await requireSuccess(supervisor.api.post(`/orders/${collectedOrder.id}/collect`));
  const cancelledOrder = await createOrder(students[1], itemIds.iceCream);
  await requireSuccess(students[1].api.post(`/orders/${cancelledOrder.id}/cancel`));
  await createOrder(students[0], itemIds.notebook);
  await createOrder(students[2], itemIds.pencils);
  await createOrder(students[5], itemIds.chocolate, 2);

  const items = [
    { itemId: itemIds.juice, qty: 1 },
    { itemId: itemIds.iceCream, qty: 1 },
  ];
  for (const student of students.slice(6, 10)) {
    await requireSuccess(supervisor.api.post('/counter-sales', { personId: student.id, items }));
  }
}

async function addViolations({ server, admin, students, supervisors, getInstant }) {
  server.clock.set(getInstant(-2, '16:00'));
  for (const [index, type] of VIOLATION_TYPES.entries()) {
    server.clock.advance(23 * MINUTE_MS);
    await requireSuccess(admin.api.post('/violation-types', type));
    await requireSuccess(
      supervisors[index % supervisors.length].api.post('/violations', {
        personId: students[index * 4].id,
        type: type.name,
        fineCoins: type.fineCoins,
      }),
    );
  }
}

export async function seedStore(demo) {
  const itemIds = await addItems(demo.supervisors[0]);
  await addViolations(demo);
  await addPurchases(demo, itemIds);
}
