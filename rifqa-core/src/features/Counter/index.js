export * from './counter.schemas.js';
