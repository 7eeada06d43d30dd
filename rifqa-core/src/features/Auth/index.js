export * from './approvalNumber.js';
export * from './auth.refusals.js';
export * from './auth.schemas.js';
