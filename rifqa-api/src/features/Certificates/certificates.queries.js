import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

// The posts of a batch share their wording, so they form one group. An emptied batch has no row.
const SELECT_BATCHES = `
  SELECT batch.id, batch.seq, batch.template, batch.language, batch.signatory, wording.*
  FROM certificate_batches batch,
  LATERAL (
    SELECT title, body_md, published_at, count(*) AS certificate_count
    FROM posts WHERE (association_id, batch_id) = ($1, batch.id)
    GROUP BY title, body_md, published_at
  ) wording
  WHERE (batch.association_id, batch.season_id) = ($1, $2)`;

const FROM_SEASON_STUDENTS = `
  FROM memberships membership
  JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
  WHERE (membership.association_id, membership.season_id) = ($1, $2)
    AND person.role = 'student' AND person.erased_at IS NULL`;

export function selectBatches(executor, { associationId, seasonId }, cursor) {
  return executor.queryRows(
    `${SELECT_BATCHES} AND batch.seq < $3 ORDER BY batch.seq DESC LIMIT ${ROWS_PER_PAGE + 1}`,
    [associationId, seasonId, getSeqBound(cursor)],
  );
}

export function selectBatch(executor, { associationId, seasonId }, batchId) {
  return executor.queryRow(`${SELECT_BATCHES} AND batch.id = $3`, [
    associationId,
    seasonId,
    batchId,
  ]);
}

export function selectBatchCertificates(executor, { associationId }, batchId) {
  return executor.queryRows(
    `SELECT post.id, post.person_id,
            person.display_name AS person_name, person.avatar AS person_avatar
     FROM posts post
     JOIN people person ON (person.association_id, person.id) = ($1, post.person_id)
     WHERE (post.association_id, post.batch_id) = ($1, $2)
     ORDER BY person.search_name, person.id`,
    [associationId, batchId],
  );
}

export async function countSeasonStudents(executor, { associationId, seasonId }, personIds) {
  const { count } = await executor.queryRow(
    `SELECT count(*) ${FROM_SEASON_STUDENTS} AND membership.person_id = ANY($3)`,
    [associationId, seasonId, personIds],
  );
  return count;
}

/** Inserts the batch and one post per student. A revoked card is included only by `personIds`. */
export function insertCertificates(executor, { associationId, seasonId, caller, now }, batch) {
  return executor.queryRows(
    `WITH batch AS (
       INSERT INTO certificate_batches (association_id, season_id, template, language, signatory)
       VALUES ($1, $2, $3, $4, $5)
       RETURNING id
     )
     INSERT INTO posts
       (association_id, season_id, type, title, body_md, by_id, published_at, batch_id, person_id)
     SELECT $1, $2, 'certificate', $6, $7, $8, $9, (SELECT id FROM batch), person.id
     ${FROM_SEASON_STUDENTS}
       AND (person.id = ANY($10)
            OR (person.card_status = 'active' AND (membership.team_id = ANY($11) OR $12)))
     RETURNING id, season_id, type, title, body_md, person_id, published_at, by_id AS by, batch_id`,
    [
      associationId,
      seasonId,
      batch.template,
      batch.language,
      batch.signatory,
      batch.title,
      batch.bodyMd ?? '',
      caller.id,
      now,
      batch.personIds,
      batch.teamIds,
      batch.includesAllStudents,
    ],
  );
}

/** Returns the number of updated certificates. */
export function updateBatch(executor, { associationId, seasonId }, batchId, content) {
  const { template, language, signatory, title, bodyMd } = content;
  return executor.execute(
    `WITH batch AS (
       UPDATE certificate_batches SET template = $4, language = $5, signatory = $6
       WHERE (association_id, season_id, id) = ($1, $2, $3)
       RETURNING id
     )
     UPDATE posts SET title = $7, body_md = $8
     FROM batch WHERE (posts.association_id, posts.batch_id) = ($1, batch.id)`,
    [associationId, seasonId, batchId, template, language, signatory, title, bodyMd ?? ''],
  );
}

export function deleteBatch(executor, { associationId, seasonId }, batchId) {
  return executor.execute(
    'DELETE FROM certificate_batches WHERE (association_id, season_id, id) = ($1, $2, $3)',
    [associationId, seasonId, batchId],
  );
}

export function deleteCertificate(executor, { associationId, seasonId }, certificateId) {
  return executor.queryRow(
    `DELETE FROM posts
     WHERE (association_id, season_id, id) = ($1, $2, $3) AND type = 'certificate'
     RETURNING person_id`,
    [associationId, seasonId, certificateId],
  );
}
