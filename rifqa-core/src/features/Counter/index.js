export * from './counter.refusals.js';
export * from './counter.schemas.js';
