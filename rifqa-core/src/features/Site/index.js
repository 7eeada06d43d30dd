export * from './site.schemas.js';
