import { getSeqBound, ROWS_PER_PAGE } from '../../utils/pagination.js';

const POST_COLUMNS = `
  post.id, post.seq, post.season_id, post.type, post.title, post.body_md, post.person_id,
  post.published_at, post.by_id AS by,
  person.display_name AS person_name, person.avatar AS person_avatar`;
// LIMIT keeps this a primary-key lookup per post. A plain join scans the association's people.
const JOIN_PERSON = `
  LEFT JOIN LATERAL (
    SELECT display_name, avatar FROM people
    WHERE (association_id, id) = ($1, post.person_id) LIMIT 1
  ) person ON true`;

/**
 * A member reads the shared posts and their own certificates. Anyone else reads only news that is
 * linked to no student: an honour names a child even when it has no link.
 */
export function selectFeed(executor, { associationId, seasonId }, { memberId, type, cursor }) {
  return executor.queryRows(
    `SELECT ${POST_COLUMNS}, post.design
     FROM (
       (SELECT *, NULL::json AS design FROM posts
        WHERE (association_id, season_id) = ($1, $2) AND seq < $5
          AND type <> 'certificate' AND ($4::text IS NULL OR type = $4)
          AND ($3::uuid IS NOT NULL OR (type = 'news' AND person_id IS NULL))
        ORDER BY seq DESC LIMIT ${ROWS_PER_PAGE + 1})
       UNION ALL
       SELECT own.*, (
         SELECT json_build_object('template', template, 'language', language, 'signatory', signatory)
         FROM certificate_batches WHERE (association_id, id) = ($1, own.batch_id))
       FROM posts own
       WHERE (own.association_id, own.season_id, own.person_id) = ($1, $2, $3) AND own.seq < $5
         AND own.type = 'certificate' AND ($4 IS NULL OR own.type = $4)
       ORDER BY seq DESC LIMIT ${ROWS_PER_PAGE + 1}
     ) post ${JOIN_PERSON}
     ORDER BY post.seq DESC`,
    [associationId, seasonId, memberId, type, getSeqBound(cursor)],
  );
}

export function selectPost(executor, { associationId, seasonId }, postId) {
  return executor.queryRow(
    `SELECT ${POST_COLUMNS} FROM posts post ${JOIN_PERSON}
     WHERE (post.association_id, post.season_id, post.id) = ($1, $2, $3)
       AND post.type <> 'certificate'`,
    [associationId, seasonId, postId],
  );
}

export function insertPost(executor, { associationId, seasonId, caller, now }, post) {
  return executor.queryRow(
    `WITH post AS (
       INSERT INTO posts
         (association_id, season_id, type, title, body_md, person_id, by_id, published_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       RETURNING *
     )
     SELECT ${POST_COLUMNS} FROM post ${JOIN_PERSON}`,
    [
      associationId,
      seasonId,
      post.type,
      post.title,
      post.bodyMd ?? '',
      post.personId,
      caller.id,
      now,
    ],
  );
}

/** A null `bodyMd` or `personId` clears the column, and an undefined one keeps it. */
export function updatePost(executor, { associationId, seasonId }, postId, changes) {
  const { type, title, bodyMd, personId } = changes;
  return executor.queryRow(
    `WITH post AS (
       UPDATE posts
       SET type = coalesce($4, type), title = coalesce($5, title), body_md = coalesce($6, body_md),
           person_id = CASE WHEN $7 THEN $8 ELSE person_id END
       WHERE (association_id, season_id, id) = ($1, $2, $3) AND type <> 'certificate'
       RETURNING *
     )
     SELECT ${POST_COLUMNS} FROM post ${JOIN_PERSON}`,
    [
      associationId,
      seasonId,
      postId,
      type,
      title,
      bodyMd === null ? '' : bodyMd,
      personId !== undefined,
      personId,
    ],
  );
}

export function deletePost(executor, { associationId, seasonId }, postId) {
  return executor.queryRow(
    `DELETE FROM posts
     WHERE (association_id, season_id, id) = ($1, $2, $3) AND type <> 'certificate'
     RETURNING id, person_id`,
    [associationId, seasonId, postId],
  );
}
