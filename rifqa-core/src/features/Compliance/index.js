export * from './compliance.schemas.js';
