import { createFieldError } from 'rifqa-core';
import { recordAudit } from '../../utils/auditLog.js';
import { requireFound } from '../../utils/requireFound.js';
import { copyLimits } from '../Allowance/allowance.queries.js';
import { lockAssociation, selectSeason } from './seasons.queries.js';

// Each statement takes (association, target season, source season) and skips what already exists.

const COPY_TEAMS = `
  INSERT INTO teams (association_id, season_id, name, color)
  SELECT $1, $2, name, color FROM teams WHERE (association_id, season_id) = ($1, $3)
  ON CONFLICT DO NOTHING`;

// A person rejoins the target season's team of the same name, if there is one.
const COPY_MEMBERSHIPS = `
  INSERT INTO memberships (association_id, season_id, person_id, team_id, joined_at)
  SELECT $1, $2, person.id, new_team.id, $4
  FROM memberships membership
  JOIN people person ON (person.association_id, person.id) = ($1, membership.person_id)
  LEFT JOIN teams old_team ON (old_team.association_id, old_team.id) = ($1, membership.team_id)
  LEFT JOIN teams new_team
    ON (new_team.association_id, new_team.season_id, new_team.name) = ($1, $2, old_team.name)
  WHERE (membership.association_id, membership.season_id) = ($1, $3)
    AND person.role IN ('student', 'supervisor')
    AND person.card_status = 'active' AND person.erased_at IS NULL
  ON CONFLICT DO NOTHING`;

const COPY_STORE_ITEMS = `
  INSERT INTO store_items (association_id, season_id, name, price_coins, stock, image_file_id)
  SELECT $1, $2, name, price_coins, stock, image_file_id
  FROM store_items
  WHERE (association_id, season_id) = ($1, $3) AND NOT archived
    AND name NOT IN (SELECT name FROM store_items WHERE (association_id, season_id) = ($1, $2))`;

const COPY_DEFAULT_LIMITS = `
  UPDATE seasons SET (default_coin_limit, default_point_limit) = (
    SELECT default_coin_limit, default_point_limit FROM seasons
    WHERE (association_id, id) = ($1, $3)
  )
  WHERE (association_id, id) = ($1, $2)`;

export function carryOverSeason(context, { fromSeasonId, parts }) {
  const keys = [context.associationId, context.seasonId, fromSeasonId];
  return context.database.runTransaction(async (transaction) => {
    await lockAssociation(transaction, context);
    const source = requireFound(
      await selectSeason(transaction, { ...context, seasonId: fromSeasonId }),
    );
    if (source.status !== 'closed') {
      throw createFieldError('fromSeasonId', 'invalid', 'fromSeasonId must be a closed season');
    }

    const counts = { teamCount: 0, personCount: 0, itemCount: 0 };
    if (parts.includes('teams')) counts.teamCount = await transaction.execute(COPY_TEAMS, keys);
    if (parts.includes('people')) {
      counts.personCount = await transaction.execute(COPY_MEMBERSHIPS, [...keys, context.now]);
    }
    if (parts.includes('store')) {
      counts.itemCount = await transaction.execute(COPY_STORE_ITEMS, keys);
    }
    if (parts.includes('limits')) {
      await transaction.execute(COPY_DEFAULT_LIMITS, keys);
      await copyLimits(transaction, context, fromSeasonId);
    }
    await recordAudit(transaction, context, {
      action: 'season.carriedOver',
      targetId: context.seasonId,
      details: { label: source.name, ...counts },
    });
    return counts;
  });
}
