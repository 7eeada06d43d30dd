import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { submitForm } from './schemaForm';

export function SubmitButton({ form, label, ...buttonProps }) {
  const { t } = useTranslation();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <Button
      label={label ?? t('common.save')}
      isBusy={isSubmitting}
      onPress={() => submitForm(form)}
      {...buttonProps}
    />
  );
}
