export * from './store.refusals.js';
export * from './store.rules.js';
export * from './store.schemas.js';
