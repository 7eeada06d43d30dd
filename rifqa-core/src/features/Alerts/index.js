export * from './alertPlan.js';
