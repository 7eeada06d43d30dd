export * from './governance.schemas.js';
