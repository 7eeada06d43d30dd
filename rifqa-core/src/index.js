export * from './calendar.js';
export * from './codes.js';
export * from './html.js';
export * from './permissions.js';
export * from './prayerTimes.js';
export * from './refusals.js';
export * from './text.js';
export * from './validation.js';
