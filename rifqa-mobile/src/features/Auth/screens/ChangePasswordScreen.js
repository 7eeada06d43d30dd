import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from 'rifqa-core/Auth';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { useChangePassword } from '../auth.hooks';
import { NewPasswordField } from '../components/NewPasswordField';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      await changePassword.mutateAsync(body);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('auth.password.change')}>
      <TextField
        form={form}
        name="currentPassword"
        kind="password"
        label={t('auth.password.current')}
      />
      <NewPasswordField form={form} />
      <Banner message={t('auth.password.changeMessage')} />
      <Button
        isCompact
        variant="plain"
        label={t('auth.password.forgot')}
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </FormScreen>
  );
}
