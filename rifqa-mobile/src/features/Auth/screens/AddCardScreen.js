import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Screen } from '../../../components/layout/Screen';
import { useSignInAttempt } from '../auth.hooks';
import { CardSignInForm } from '../components/CardSignInForm';

export function AddCardScreen() {
  const { t } = useTranslation();
  const attempt = useSignInAttempt();
  return (
    <Screen title={t('auth.addCard')}>
      <Banner tone="primary" icon="people" message={t('auth.addCardMessage')} />
      <CardSignInForm attempt={attempt} />
    </Screen>
  );
}
