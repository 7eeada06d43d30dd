export * from './allowance.refusals.js';
export * from './allowance.schemas.js';
