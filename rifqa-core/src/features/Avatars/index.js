export * from './avatars.catalog.js';
export * from './avatars.schemas.js';
export * from './colorMixing.js';
export * from './portraits.js';
