export * from './certificateLayout.js';
export * from './certificates.refusals.js';
export * from './certificates.schemas.js';
export * from './certificateTemplates.js';
