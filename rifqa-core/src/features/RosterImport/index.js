export * from './rosterImport.refusals.js';
export * from './rosterImport.schemas.js';
