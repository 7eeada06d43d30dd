import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';

export function ClosedSeasonScreen({ title }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <StateMessage
        icon="lock-closed-outline"
        tone="muted"
        title={t('navigation.seasonClosed')}
        message={t('navigation.seasonClosedMessage')}
      />
    </Screen>
  );
}
