import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';

// Each width fits the column's Arabic heading, and two digits, at the largest text size.
const COLUMN_WIDTH_CLASSES = {
  played: 'w-[10.5%]',
  won: 'w-[7%]',
  drawn: 'w-[7%]',
  lost: 'w-[7%]',
  goalsFor: 'w-[7.5%]',
  goalsAgainst: 'w-[10.5%]',
  points: 'w-[11%]',
};
const COLUMNS = Object.keys(COLUMN_WIDTH_CLASSES);

function StandingRow({ standing }) {
  const { t } = useTranslation();
  const isLeader = standing.rank === 1 && standing.played > 0;
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('league.standingSummary', { replace: standing })}
      className={`min-h-12 flex-row items-center border-t border-border py-1.5 pe-1.5 ps-2.5 ${isLeader ? 'bg-primary-soft' : 'bg-card'}`}
    >
      <View className="flex-1 flex-row items-center gap-1.5">
        <AppText variant="label" tone="muted">
          {standing.rank}
        </AppText>
        <Icon name="shield" color={standing.color} size={16} />
        <AppText variant="label" className="flex-1">
          {standing.name}
        </AppText>
      </View>
      {COLUMNS.map((column) => (
        <AppText
          key={column}
          align="center"
          className={COLUMN_WIDTH_CLASSES[column]}
          variant={column === 'points' ? 'strong' : 'caption'}
          tone={column === 'points' ? 'primary' : 'text'}
        >
          {standing[column]}
        </AppText>
      ))}
    </View>
  );
}

export function LeagueTable({ standings }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Card isPadded={false}>
        <View aria-hidden className="flex-row items-center py-2.5 pe-1.5 ps-2.5">
          <AppText variant="tag" tone="muted" className="flex-1">
            {t('league.team')}
          </AppText>
          {COLUMNS.map((column) => (
            <AppText
              key={column}
              variant="tag"
              tone="muted"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              className={COLUMN_WIDTH_CLASSES[column]}
            >
              {t(`league.columns.${column}`)}
            </AppText>
          ))}
        </View>
        <View role="list">
          {standings.map((standing) => (
            <StandingRow key={standing.teamId} standing={standing} />
          ))}
        </View>
      </Card>
      <AppText variant="caption" tone="muted">
        {t('league.rules')}
      </AppText>
    </View>
  );
}
