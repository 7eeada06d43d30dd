export * from './bank.refusals.js';
export * from './bank.rules.js';
// The app imports this module at launch, when `export *` would also evaluate zod.
export {
  classmateQuerySchema,
  MAX_TRANSFER_COINS,
  recipientLookupSchema,
  requestStatusQuerySchema,
  transferAmountSchema,
  transferSchema,
  txnQuerySchema,
} from './bank.schemas.js';
export * from './supplyPeriods.js';
