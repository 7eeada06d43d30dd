export * from './bank.refusals.js';
export * from './bank.rules.js';
export * from './bank.schemas.js';
export * from './supplyPeriods.js';
