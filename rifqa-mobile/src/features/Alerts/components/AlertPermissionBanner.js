import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { useAlertActions } from '../alerts.hooks';
import { useAlertStore } from '../alertStore';

// A page cannot open the browser's settings, so the web text says where they are.
const TEXT_KEYS = Platform.select({
  web: { message: 'alerts.deniedInBrowser', button: 'common.retry' },
  default: { message: 'alerts.deniedOnPhone', button: 'alerts.allow' },
});

/** Renders only while notification permission is denied. */
export function AlertPermissionBanner() {
  const { t } = useTranslation();
  const { requestPermission } = useAlertActions();
  const isPermissionDenied = useAlertStore((state) => state.isPermissionDenied);
  if (!isPermissionDenied) return null;
  return (
    <Banner
      tone="coin"
      icon="notifications-off"
      title={t('alerts.deniedTitle')}
      message={t(TEXT_KEYS.message)}
    >
      <Button isCompact label={t(TEXT_KEYS.button)} onPress={requestPermission} />
    </Banner>
  );
}
