import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from 'rifqa-core/Auth';
import { TextField } from '../../../components/forms/fields';
import { submitForm } from '../../../components/forms/schemaForm';

export function NewPasswordField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="password"
      kind="password"
      autoComplete="new-password"
      label={t('auth.password.new')}
      hint={t('auth.password.hint', { length: MIN_PASSWORD_LENGTH })}
      onSubmitEditing={() => submitForm(form)}
    />
  );
}
