export * from './league.schemas.js';
export * from './leagueTable.js';
