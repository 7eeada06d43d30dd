export * from './excuses.refusals.js';
export * from './excuses.rules.js';
export * from './excuses.schemas.js';
