export * from './cardDistribution.refusals.js';
export * from './cardDistribution.schemas.js';
