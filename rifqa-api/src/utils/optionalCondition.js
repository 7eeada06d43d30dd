/**
 * Returns SQL that tests `condition` only when its parameter's `value` is given. Each case is a
 * statement with a plan of its own, so unlike `$1 IS NULL OR ...` the condition can use an index.
 */
export function buildOptionalCondition(condition, value) {
  // The unused condition stays in the text, because PostgreSQL infers the parameter's type from it.
  return value === undefined || value === null ? `(true OR ${condition})` : condition;
}
