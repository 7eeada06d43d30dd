export * from './avatars.catalog.js';
// The app imports this module at launch, when `export *` would also evaluate zod.
export { avatarSchema } from './avatars.schemas.js';
export * from './colorMixing.js';
export * from './portraits.js';
