export * from './activityForm.js';
export * from './agenda.js';
export * from './occurrences.js';
export * from './schedule.refusals.js';
export * from './schedule.schemas.js';
