export * from './participants.refusals.js';
export * from './participants.rules.js';
export * from './participants.schemas.js';
export * from './phoneField.js';
