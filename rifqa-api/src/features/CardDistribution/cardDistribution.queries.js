import { PRINT_BATCH_SIZE } from 'rifqa-core/CardDistribution';

const MAX_LISTED_FAILURES = 50;

// The season's active card holders, narrowed to team $3 and to the people $4 where given.
// Each LIMIT forces a key lookup per person, also when the statistics predate a bulk insert.
const WITH_AUDIENCE = `
  WITH audience AS (
    SELECT person.id, person.role, person.display_name, person.search_name, person.avatar,
           person.email, person.phone, person.card_number, person.card_code_encrypted,
           person.withdrawn_abilities, team.name AS team_name, team.color AS team_color
    FROM memberships membership
    CROSS JOIN LATERAL (
      SELECT * FROM people WHERE (association_id, id) = ($1, membership.person_id) LIMIT 1
    ) person
    LEFT JOIN teams team ON (team.association_id, team.id) = ($1, membership.team_id)
    WHERE (membership.association_id, membership.season_id) = ($1, $2)
      AND person.card_status = 'active' AND person.card_number IS NOT NULL
      AND ($3::uuid IS NULL OR membership.team_id = $3)
      AND ($4::uuid[] IS NULL OR person.id = ANY ($4))
  )`;

// Adds each person's address and delivery status for channel $5.
const WITH_RECIPIENTS = `${WITH_AUDIENCE}, recipient AS (
    SELECT audience.*, delivery.status,
           CASE $5::text WHEN 'mail' THEN email ELSE phone END AS address
    FROM audience
    LEFT JOIN LATERAL (
      SELECT status FROM code_deliveries
      WHERE (association_id, person_id, channel) = ($1, audience.id, $5) LIMIT 1
    ) delivery ON true
  )`;

const HAS_FAILED = `status IN ('delayed', 'rejected', 'failed')`;

function listAudienceValues({ associationId, seasonId }, { teamId, personIds }) {
  return [associationId, seasonId, teamId, personIds];
}

export async function countSeasonMembers(executor, { associationId, seasonId }, personIds) {
  const { count } = await executor.queryRow(
    `SELECT count(*) FROM memberships
     WHERE (association_id, season_id) = ($1, $2) AND person_id = ANY ($3)`,
    [associationId, seasonId, personIds],
  );
  return count;
}

/** Returns up to PRINT_BATCH_SIZE + 1 card holders, team by team. */
export function selectCardHolders(executor, context, audience, offset) {
  return executor.queryRows(
    `${WITH_AUDIENCE}
     SELECT id, role, display_name, avatar, card_number, card_code_encrypted, withdrawn_abilities,
            team_name, team_color
     FROM audience ORDER BY team_name, search_name, id
     LIMIT ${PRINT_BATCH_SIZE + 1} OFFSET $5`,
    [...listAudienceValues(context, audience), offset],
  );
}

export async function selectRecipientIds(executor, context, request) {
  const recipients = await executor.queryRows(
    `${WITH_RECIPIENTS} SELECT id FROM recipient WHERE $6 OR status IS DISTINCT FROM 'sent'`,
    [...listAudienceValues(context, request), request.channel, request.includesSent],
  );
  return recipients.map((recipient) => recipient.id);
}

export function selectDeliveryCounts(executor, context, request) {
  return executor.queryRow(
    `${WITH_RECIPIENTS}
     SELECT count(*) AS total,
            count(*) FILTER (WHERE status = 'sent') AS sent,
            count(*) FILTER (WHERE status = 'queued') AS queued,
            count(*) FILTER (WHERE ${HAS_FAILED}) AS failed,
            count(*) FILTER (WHERE status IS NULL AND address IS NOT NULL) AS unsent,
            count(*) FILTER (WHERE address IS NULL) AS without_address
     FROM recipient`,
    [...listAudienceValues(context, request), request.channel],
  );
}

export function selectDeliveryFailures(executor, context, request) {
  return executor.queryRows(
    `${WITH_RECIPIENTS}
     SELECT id, display_name, avatar, address, status FROM recipient WHERE ${HAS_FAILED}
     ORDER BY status DESC, search_name LIMIT ${MAX_LISTED_FAILURES}`,
    [...listAudienceValues(context, request), request.channel],
  );
}
