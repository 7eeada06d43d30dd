export * from './attendance.refusals.js';
export * from './attendance.schemas.js';
export * from './currentActivity.js';
export * from './roll.js';
