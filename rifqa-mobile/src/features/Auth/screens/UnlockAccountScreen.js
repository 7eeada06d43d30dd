import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Screen } from '../../../components/layout/Screen';
import { useAccountStore } from '../../../services/accountStore';
import { useSignInAttempt } from '../auth.hooks';
import { CardSignInForm } from '../components/CardSignInForm';
import { StaffSignInForm } from '../components/StaffSignInForm';

/** Asks for the password or card code of the inactive staff account `accountId`. */
export function UnlockAccountScreen({ route }) {
  const { t } = useTranslation();
  const account = useAccountStore((state) => state.accounts[route.params?.accountId]);
  const attempt = useSignInAttempt();
  const SignInForm = account?.role === 'admin' ? StaffSignInForm : CardSignInForm;
  return (
    <Screen title={t('auth.unlock')} subtitle={account?.displayName}>
      <Banner tone="primary" icon="lock-closed" message={t('auth.unlockMessage')} />
      <SignInForm attempt={attempt} />
    </Screen>
  );
}
