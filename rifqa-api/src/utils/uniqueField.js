import { createFieldError } from 'rifqa-core';

/** Returns a `.catch` handler that reports a violation of `constraint` at field `fieldName`. */
export function rethrowAsFieldError(constraint, fieldName, code = 'nameTaken') {
  return (error) => {
    if (error.constraint !== constraint) throw error;
    throw createFieldError(fieldName, code, `${fieldName} is already in use`);
  };
}
