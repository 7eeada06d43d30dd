export * from './teams.schemas.js';
