/** `lines` are `{ priceCoins, qty }`. */
export function calculateTotalCoins(lines) {
  return lines.reduce((total, line) => total + line.priceCoins * line.qty, 0);
}

/** Returns "Juice × 2 + Pen" for `lines` of `{ name, qty }`. It reads the same in both languages. */
export function describeLines(lines) {
  return lines.map(({ name, qty }) => (qty > 1 ? `${name} × ${qty}` : name)).join(' + ');
}

export function describeOrder({ itemName, qty }) {
  return describeLines([{ name: itemName, qty }]);
}
