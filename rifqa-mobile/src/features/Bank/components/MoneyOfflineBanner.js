import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useIsOnline } from '../../../services/connectivity';

/** Explains why a money action is disabled. It renders nothing while online. */
export function MoneyOfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Banner icon="cloud-offline" message={t('moneyAction.offline')} />;
}
