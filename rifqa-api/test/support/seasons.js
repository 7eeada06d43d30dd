/** Marks the fixture's season closed, without the refunds and audit entry of the route. */
export async function markSeasonClosed(association) {
  const { database, clock } = association.server;
  await database.execute(
    `UPDATE seasons SET status = 'closed', closed_at = $3 WHERE (association_id, id) = ($1, $2)`,
    [association.id, association.season.id, clock.now()],
  );
}

/** Closes the fixture's season and returns a new, active one. */
export async function startNextSeason(association) {
  await markSeasonClosed(association);
  return association.addSeason({ name: 'Next season' });
}
