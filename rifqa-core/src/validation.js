import { commonRefusals, RefusalError } from './refusals.js';

function classifyIssue(issue) {
  if (issue.code === 'custom') return { code: 'invalid', ...issue.params };
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  if (issue.code === 'too_small') {
    const code = { string: 'tooShort', array: 'tooFew' }[issue.origin] ?? 'tooSmall';
    return { code, limit: Number(issue.minimum) };
  }
  if (issue.code === 'too_big') {
    const code = { string: 'tooLong', array: 'tooMany' }[issue.origin] ?? 'tooBig';
    return { code, limit: Number(issue.maximum) };
  }
  if (issue.expected === 'int') return { code: 'notInteger' };
  if (issue.expected === 'number') return { code: 'notNumber' };
  if (issue.format === 'email') return { code: 'notEmail' };
  return { code: 'invalid' };
}

/**
 * Returns `{ data }`, or `{ fields }` mapping each dotted path to its first error as
 * `{ code, message, limit? }`. A refinement names its code with `params: { code }`.
 */
export function validateInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= { ...classifyIssue(issue), message: issue.message };
  }
  return { fields };
}

/** Returns the parsed `input`, or throws INVALID_INPUT with `fields`. */
export function parseInput(schema, input) {
  const { data, fields } = validateInput(schema, input);
  if (fields) throw new RefusalError(commonRefusals.INVALID_INPUT, { fields });
  return data;
}

/** Builds an INVALID_INPUT refusal for a rule that a schema cannot check. */
export function createFieldError(fieldName, code, message) {
  return new RefusalError(commonRefusals.INVALID_INPUT, {
    fields: { [fieldName]: { code, message } },
  });
}
