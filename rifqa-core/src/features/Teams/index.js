export * from './teams.refusals.js';
export * from './teams.schemas.js';
