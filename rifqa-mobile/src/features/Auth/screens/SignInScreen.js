import { useTranslation } from 'react-i18next';
import { cardSignInSchema } from 'rifqa-core/Auth';
import { TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Screen } from '../../../components/layout/Screen';
import { addAccount } from '../../../services/accountStore';
import { useApiMutation } from '../../../services/api.hooks';

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useApiMutation((api, body) => api.post('/auth/card', body), {
    onSuccess: addAccount,
  });
  const form = useSchemaForm({
    schema: cardSignInSchema,
    defaultValues: { code: '' },
    onSubmit: (body) => signIn.mutateAsync(body),
  });
  return (
    <Screen title={t('common.appName')}>
      <TextField form={form} name="code" kind="code" label={t('auth.cardCode')} />
      <SubmitButton form={form} label={t('auth.signIn')} />
    </Screen>
  );
}
