const selectName = (table, idColumn, nameColumn = 'name') =>
  `(SELECT ${nameColumn} FROM ${table} WHERE (association_id, id) = ($1, record.${idColumn}))`;

const SEASON = `${selectName('seasons', 'season_id')} AS season`;
const ACTIVITY = `${selectName('activities', 'activity_id', 'title')} AS activity`;
const COMMITTEE = `${selectName('committees', 'committee_id')} AS committee`;

function buildSectionQuery(columns, table, personColumns, orderColumn) {
  return `SELECT ${columns} FROM ${table} record
          WHERE association_id = $1 AND $2 IN (${personColumns}) ORDER BY ${orderColumn}`;
}

// No section holds another person's id or name, or what this person wrote about someone else.
const SECTION_QUERIES = {
  seasons: buildSectionQuery(
    `${SEASON}, ${selectName('teams', 'team_id')} AS team, ${COMMITTEE}, committee_role, balance, joined_at`,
    'memberships',
    'person_id',
    'joined_at',
  ),
  coinTxns: buildSectionQuery(
    `${SEASON}, kind, CASE to_id WHEN $2 THEN 'received' ELSE 'paid' END AS direction, amount, fee,
     note, created_at`,
    'coin_txns',
    'from_id, to_id',
    'seq',
  ),
  orders: buildSectionQuery(
    `${selectName('store_items', 'item_id')} AS item, qty, price_coins, status, created_at`,
    'orders',
    'buyer_id',
    'seq',
  ),
  attendance: buildSectionQuery(`${ACTIVITY}, status, at`, 'attendance', 'person_id', 'at'),
  excuses: buildSectionQuery(
    `${ACTIVITY}, reason, status, created_at`,
    'excuses',
    'person_id',
    'seq',
  ),
  violations: buildSectionQuery(
    `${SEASON}, type, fine_coins, at, undone_at`,
    'violations',
    'person_id',
    'seq',
  ),
  followUps: buildSectionQuery(
    `${SEASON}, category, note, status, at`,
    'follow_ups',
    'student_id',
    'seq',
  ),
  posts: buildSectionQuery(
    `${SEASON}, type, title, body_md, published_at`,
    'posts',
    'person_id',
    'seq',
  ),
  expenses: buildSectionQuery(
    `${COMMITTEE}, amount, description, status, decision_note, at`,
    'expenses',
    'by_id',
    'seq',
  ),
  limits: buildSectionQuery(
    `${SEASON}, coin_limit, point_limit, sale_cap, fine_cap`,
    'supervisor_limits',
    'supervisor_id',
    'season',
  ),
  allowanceUsage: buildSectionQuery(
    'date, coins_used, points_used',
    'allowance_usage',
    'supervisor_id',
    'date',
  ),
  sessions: buildSectionQuery('created_at, last_active_at', 'sessions', 'person_id', 'created_at'),
  codeDeliveries: buildSectionQuery(
    'channel, status, updated_at',
    'code_deliveries',
    'person_id',
    'channel',
  ),
  auditEntries: buildSectionQuery(
    'action, actor_id IS NOT DISTINCT FROM $2 AS is_actor, created_at',
    'audit_entries',
    'person_id, actor_id',
    'seq',
  ),
};

/** Returns the person's records of every season, by section. */
export async function selectPersonalRecords(executor, { associationId }, personId) {
  const sections = {};
  for (const [name, sql] of Object.entries(SECTION_QUERIES)) {
    sections[name] = await executor.queryRows(sql, [associationId, personId]);
  }
  return sections;
}
