import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { ADHAN_RECORDING } from '../../../services/notifier';

/** A card for About that names the sound which this build plays at prayer times. */
export function SoundCredit() {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconBadge icon="volume-high" />}
      title={t(ADHAN_RECORDING ? 'alerts.recording' : 'alerts.chime')}
      subtitle={ADHAN_RECORDING ? ADHAN_RECORDING.credit : t('alerts.chimeNotice')}
    />
  );
}
