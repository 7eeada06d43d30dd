export * from './finance.refusals.js';
export * from './finance.schemas.js';
export * from './riyals.js';
