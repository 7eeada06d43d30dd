import { hasUpcomingSalary } from 'rifqa-core/Bank';
import { toPage } from '../../utils/pagination.js';
import { selectTxns } from './txns.queries.js';

export function getWallet({ caller, season, seasonId }) {
  return {
    personId: caller.id,
    seasonId,
    balance: caller.balance ?? 0,
    nextSalaryAt: season && hasUpcomingSalary(season) ? season.nextSalaryAt : null,
    salaryCoins: season?.salaryCoins ?? 0,
    customsRatePct: season?.customsRatePct ?? 0,
  };
}

export async function listOwnTxns(context, { cursor }) {
  const personId = context.caller.id;
  return toPage(await selectTxns(context.database, context, { cursor, personId }));
}

export async function listSeasonTxns(context, { isByCaller, ...filters }) {
  const { database, caller } = context;
  const byId = isByCaller ? caller.id : null;
  return toPage(await selectTxns(database, context, { ...filters, byId }));
}
