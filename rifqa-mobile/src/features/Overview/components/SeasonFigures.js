import { useTranslation } from 'react-i18next';
import { StatTile } from '../../../components/display/StatTile';
import { TileGrid } from '../../../components/layout/TileGrid';
import { useFormatters } from '../../../services/formatters';

export function SeasonFigures({ overview }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const presentCount =
    overview.attendanceDays.find((day) => day.date === overview.today)?.presentCount ?? 0;
  return (
    <TileGrid>
      <StatTile
        icon="people"
        label={t('overview.presentToday')}
        value={t('overview.outOf', { part: presentCount, total: overview.studentCount })}
      />
      <StatTile
        icon="wallet"
        tone="coin"
        label={t('overview.coinsInCirculation')}
        value={formatInteger(overview.coinsInCirculation)}
      />
    </TileGrid>
  );
}
