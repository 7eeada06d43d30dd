const EXPORT_BATCH_SIZE = 500;

// A spreadsheet has no time zones, so a time is exported as the season's wall clock marked as UTC.
const toWallClock = (column) => `${column} AT TIME ZONE scope.timezone AT TIME ZONE 'UTC'`;

const EXPORT_STATEMENTS = {
  participants: `
    SELECT person.display_name, person.role, team.name AS team, committee.name AS committee,
           person.phone, person.email, person.card_number, person.card_status, membership.balance
    FROM memberships membership
    JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
    LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
    LEFT JOIN committees committee
      ON (committee.association_id, committee.id) = ($1, membership.committee_id)
    WHERE (membership.association_id, membership.season_id) = ($1, $2) AND person.erased_at IS NULL
    ORDER BY person.search_name`,

  // A student is absent from a started activity that had not ended when they joined.
  attendance: `
    SELECT activity.title AS activity, ${toWallClock('activity.starts_at')} AS starts_at,
           person.display_name, team.name AS team, coalesce(attendance.status, 'absent') AS status,
           ${toWallClock('attendance.at')} AS marked_at
    FROM scope, activities activity
    JOIN memberships membership ON (membership.association_id, membership.season_id) = ($1, $2)
    JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
    LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
    LEFT JOIN attendance ON (attendance.association_id, attendance.activity_id, attendance.person_id)
                          = ($1, activity.id, person.id)
    WHERE (activity.association_id, activity.season_id, activity.status) = ($1, $2, 'scheduled')
      AND (attendance.status IS NOT NULL
           OR (person.role = 'student' AND person.card_status = 'active'
               AND activity.starts_at <= scope.now AND membership.joined_at < activity.ends_at))
    ORDER BY activity.starts_at, activity.id, person.search_name`,

  coins: `
    SELECT ${toWallClock('txn.created_at')} AS created_at, txn.kind, sender.display_name AS sender,
           recipient.display_name AS recipient, txn.amount, txn.fee, actor.display_name AS actor,
           txn.note
    FROM scope, coin_txns txn
    LEFT JOIN people sender ON (sender.association_id, sender.id) = ($1, txn.from_id)
    LEFT JOIN people recipient ON (recipient.association_id, recipient.id) = ($1, txn.to_id)
    LEFT JOIN people actor ON (actor.association_id, actor.id) = ($1, txn.by_id)
    WHERE (txn.association_id, txn.season_id) = ($1, $2)
    ORDER BY txn.seq`,

  // The riyal ledger spans seasons, so it is exported whole with a season column.
  finance: `
    SELECT entry.date::timestamp AT TIME ZONE 'UTC' AS date, entry.direction, entry.amount,
           entry.category, entry.fund, entry.description, season.name AS season,
           actor.display_name AS actor
    FROM ledger_entries entry
    JOIN people actor ON (actor.association_id, actor.id) = ($1, entry.by_id)
    LEFT JOIN seasons season ON (season.association_id, season.id) = ($1, entry.season_id)
    WHERE entry.association_id = $1
    ORDER BY entry.date, entry.seq`,
};

/** Yields the rows of export `kind` in batches from a cursor, so memory does not grow with them. */
export async function* readExportBatches(
  transaction,
  { associationId, seasonId, season, now },
  kind,
) {
  await transaction.execute(
    `DECLARE ${kind}_export NO SCROLL CURSOR FOR
     WITH scope AS (SELECT $1::uuid, $2::uuid, $3::text AS timezone, $4::timestamptz AS now)
     ${EXPORT_STATEMENTS[kind]}`,
    [associationId, seasonId, season?.timezone, now],
  );
  let rows;
  do {
    rows = await transaction.queryRows(`FETCH ${EXPORT_BATCH_SIZE} FROM ${kind}_export`);
    yield rows;
  } while (rows.length === EXPORT_BATCH_SIZE);
}

export function selectSeasonTotals(executor, { associationId, seasonId, now }) {
  return executor.queryRow(
    `WITH held AS (
       SELECT id, type FROM activities
       WHERE (association_id, season_id, status) = ($1, $2, 'scheduled') AND starts_at <= $3
     )
     SELECT (SELECT count(*) FROM held WHERE type = 'activity') AS held_activity_count,
            (SELECT count(*) FROM held WHERE type = 'trip') AS held_trip_count,
            (SELECT count(*) FROM held
             JOIN attendance ON (association_id, activity_id, status) = ($1, held.id, 'present')
            ) AS presence_count,
            count(*) FILTER (WHERE type = 'honour') AS honour_count,
            count(*) FILTER (WHERE type = 'certificate') AS certificate_count
     FROM posts WHERE (association_id, season_id) = ($1, $2)`,
    [associationId, seasonId, now],
  );
}
