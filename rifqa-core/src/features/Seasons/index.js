export * from './cities.js';
export * from './seasons.refusals.js';
export * from './seasons.schemas.js';
