/** Returns four digits that a held phone and its approver both show, to tell requests apart. */
export function getApprovalNumber(sessionId) {
  return String(1000 + (Number.parseInt(sessionId.slice(0, 8), 16) % 9000));
}
