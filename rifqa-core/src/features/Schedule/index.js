export * from './occurrences.js';
export * from './schedule.refusals.js';
export * from './schedule.schemas.js';
