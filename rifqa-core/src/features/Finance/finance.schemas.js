import { z } from 'zod';
import { dayField, describeRule, lineField, optionalField, pageQuerySchema } from '../../fields.js';
import { positiveRiyalsField } from './riyals.js';

export const LEDGER_DIRECTIONS = ['income', 'outgoing'];
export const LEDGER_FUNDS = ['unrestricted', 'restricted'];
export const LEDGER_PERIODS = ['season', 'all'];

/** The categories of manual entries. An approved expense is posted as 'committees'. */
export const LEDGER_CATEGORIES = {
  income: ['donations', 'grants', 'fees', 'sponsorship', 'endowment', 'other'],
  outgoing: ['programs', 'salaries', 'rent', 'transport', 'supplies', 'hospitality', 'other'],
};

export const ledgerEntrySchema = z
  .object({
    direction: z.enum(LEDGER_DIRECTIONS),
    amount: positiveRiyalsField(),
    category: lineField(30),
    fund: z.enum(LEDGER_FUNDS),
    description: lineField(200),
    date: dayField(),
  })
  .refine(
    ({ direction, category }) => LEDGER_CATEGORIES[direction].includes(category),
    describeRule('invalid', 'Must be a category of the given direction', 'category'),
  );

export const ledgerReversalSchema = z.object({ reason: lineField(200) });

export const financeSummaryQuerySchema = z.object({
  period: z.enum(LEDGER_PERIODS).default('season'),
});

export const ledgerQuerySchema = pageQuerySchema.extend({
  ...financeSummaryQuerySchema.shape,
  direction: optionalField(z.enum(LEDGER_DIRECTIONS)),
});
