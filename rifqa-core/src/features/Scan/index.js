export * from './rosterMatch.js';
export * from './scan.refusals.js';
export * from './scan.schemas.js';
