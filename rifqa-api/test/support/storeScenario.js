import { createAssociation } from '../../../dev/fixtures.js';
import { requireSuccess } from '../../../dev/httpClient.js';

/** An association with a supervisor, a student who has `balance`, and one item. */
export async function createStoreScenario(server, { balance = 100, ...itemColumns } = {}) {
  const association = await createAssociation(server);
  const student = await association.addPerson('student', { balance });
  const item = await association.addStoreItem({
    name: 'Juice',
    priceCoins: 10,
    stock: 5,
    ...itemColumns,
  });

  async function getStock(itemId = item.id) {
    const row = await server.database.queryRow('SELECT stock FROM store_items WHERE id = $1', [
      itemId,
    ]);
    return row.stock;
  }

  return {
    association,
    student,
    item,
    supervisor: await association.addPerson('supervisor'),
    getStock,
    getBalanceAndStock: async () => ({
      balance: await association.getBalance(student.id),
      stock: await getStock(),
    }),
    createOrder: (qty = 1, buyer = student) =>
      requireSuccess(buyer.api.post('/orders', { itemId: item.id, qty })),
  };
}
