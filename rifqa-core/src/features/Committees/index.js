export * from './committees.refusals.js';
export * from './committees.schemas.js';
export * from './expenseRules.js';
export * from './invoiceQr.js';
