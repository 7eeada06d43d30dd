import { useTranslation } from 'react-i18next';
import { StatTile } from '../../../components/display/StatTile';
import { TileGrid } from '../../../components/layout/TileGrid';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';

export function SeasonFigures({ overview }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const isSeasonWritable = useIsSeasonWritable();
  const presentCount =
    overview.attendanceDays.find((day) => day.date === overview.today)?.presentCount ?? 0;
  return (
    <TileGrid>
      {isSeasonWritable ? (
        <StatTile
          icon="people"
          label={t('overview.presentToday', { total: formatInteger(overview.studentCount) })}
          value={formatInteger(presentCount)}
        />
      ) : (
        <StatTile
          icon="people"
          label={t('reports.figures.studentCount')}
          value={formatInteger(overview.studentCount)}
        />
      )}
      <StatTile
        icon="wallet"
        tone="coin"
        label={t('overview.coinsInCirculation')}
        value={formatInteger(overview.coinsInCirculation)}
      />
    </TileGrid>
  );
}
