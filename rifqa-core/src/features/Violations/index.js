export * from './violations.schemas.js';
