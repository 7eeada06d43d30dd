import { useTranslation } from 'react-i18next';
import { authRefusals, passwordSetupSchema } from 'rifqa-core/Auth';
import { AppText } from '../../../components/display/AppText';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Screen } from '../../../components/layout/Screen';
import { translateError } from '../../../services/i18n';
import { showErrorToast } from '../../../services/toast';
import { useSignIn } from '../auth.hooks';
import { BrandHero } from '../components/BrandHero';
import { NewPasswordField } from '../components/NewPasswordField';

/** The target of the link in an invitation or reset mail. */
export function SetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const token = route.params?.token;
  const signIn = useSignIn({ onError: (error) => showErrorToast(error) });
  const form = useSchemaForm({
    schema: passwordSetupSchema,
    defaultValues: { token, password: '' },
    onSubmit: (body) => signIn.mutateAsync({ path: '/auth/password-setup', body }),
  });
  const title = t('auth.password.setTitle');

  if (!token || signIn.error?.code === authRefusals.PASSWORD_LINK_INVALID.code) {
    return (
      <Screen title={title}>
        <StateMessage
          icon="unlink-outline"
          tone="coin"
          title={translateError(authRefusals.PASSWORD_LINK_INVALID)}
          action={{
            label: t('auth.password.requestNewLink'),
            onPress: () => navigation.replace('ResetPassword'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} label={t('auth.password.setAndSignIn')} />}
    >
      <BrandHero caption={t('auth.tagline')} />
      <AppText tone="muted">{t('auth.password.setMessage')}</AppText>
      <NewPasswordField form={form} />
    </Screen>
  );
}
