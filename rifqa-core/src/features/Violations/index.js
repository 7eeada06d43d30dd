export * from './violations.rules.js';
export * from './violations.schemas.js';
