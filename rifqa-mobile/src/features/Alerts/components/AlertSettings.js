import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PRAYERS } from 'rifqa-core';
import { AppText } from '../../../components/display/AppText';
import { Button } from '../../../components/forms/Button';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ADHAN_RECORDING } from '../../../services/notifier';
import { useAlertActions } from '../alerts.hooks';
import { setAdhanEnabled, useAlertStore } from '../alertStore';
import { AlertPermissionBanner } from './AlertPermissionBanner';

const HINT_KEY = Platform.select({ web: 'alerts.browserHint', default: 'alerts.phoneHint' });

/** The adhan section of Settings, with its own heading. */
export function AlertSettings() {
  const { t } = useTranslation();
  const { playTest } = useAlertActions();
  const mutedPrayers = useAlertStore((state) => state.mutedPrayers);
  return (
    <Section title={t('alerts.adhan')}>
      <AlertPermissionBanner />
      <Card className="gap-1">
        {PRAYERS.map((prayer) => (
          <SwitchRow
            key={prayer}
            label={t(`prayer.names.${prayer}`)}
            value={!mutedPrayers.includes(prayer)}
            onChange={(isEnabled) => setAdhanEnabled(prayer, isEnabled)}
          />
        ))}
        <Button
          variant="secondary"
          icon="volume-high-outline"
          label={t('alerts.playTest')}
          className="my-2"
          onPress={playTest}
        />
        <AppText variant="caption" tone="muted">
          {ADHAN_RECORDING ? t(HINT_KEY) : `${t(HINT_KEY)} ${t('alerts.chimeNotice')}`}
        </AppText>
      </Card>
    </Section>
  );
}
