import { revalidateLogic, useForm } from '@tanstack/react-form';
import { commonRefusals, validateInput } from 'rifqa-core';
import { ApiError } from '../../services/apiError';
import { showErrorToast } from '../../services/toast';

/**
 * Creates a TanStack form validated by a rifqa-core `schema`. `onSubmit(parsed, values)` should
 * await a mutation: a rejected one keeps the typed values and shows the server's field errors.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  return useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const { fields } = validateInput(schema, value);
        return fields && { fields };
      },
    },
    onSubmit: ({ value }) => onSubmit(schema.parse(value), value),
    onSubmitInvalid: () => showErrorToast(commonRefusals.INVALID_INPUT),
  });
}

export async function submitForm(form) {
  if (form.state.isSubmitting) return;
  form.setErrorMap({ onSubmit: { fields: {} } });
  try {
    await form.handleSubmit();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    form.setErrorMap({ onSubmit: { fields: error.details.fields ?? {} } });
  }
}
