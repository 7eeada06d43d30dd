import { useTranslation } from 'react-i18next';
import { passwordResetSchema } from 'rifqa-core/Auth';
import { AppText } from '../../../components/display/AppText';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { TextField } from '../../../components/forms/fields';
import { submitForm, useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Screen } from '../../../components/layout/Screen';
import { isolateLtr } from '../../../services/formatters';
import { useRequestPasswordReset } from '../auth.hooks';

export function PasswordRecoveryScreen({ navigation }) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email: '' },
    onSubmit: (body) => requestReset.mutateAsync(body),
  });
  const title = t('auth.password.resetTitle');

  if (requestReset.isSuccess) {
    return (
      <Screen title={title}>
        <StateMessage
          icon="mail-unread-outline"
          title={t('auth.password.sentTitle')}
          message={t('auth.password.sentMessage', {
            email: isolateLtr(requestReset.variables.email),
          })}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('auth.password.sendLink')} />}>
      <AppText tone="muted">{t('auth.password.resetMessage')}</AppText>
      <TextField
        form={form}
        name="email"
        kind="email"
        icon="mail-outline"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm(form)}
      />
    </Screen>
  );
}
