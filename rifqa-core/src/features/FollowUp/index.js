export * from './followUp.flags.js';
export * from './followUp.schemas.js';
