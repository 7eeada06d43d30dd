import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../services/formatters';
import { DIRECTION_STYLES } from '../directionStyles';

export function LedgerEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRiyals, formatDay } = useFormatters();
  const isCancelled = Boolean(entry.reversalId ?? entry.reversalOfId);
  const { icon, tone } = isCancelled
    ? { icon: 'arrow-undo', tone: 'muted' }
    : DIRECTION_STYLES[entry.direction];
  const kind = t(entry.reversalOfId ? 'finance.reversal' : `finance.directions.${entry.direction}`);

  return (
    <ListRow
      title={entry.description}
      subtitle={`${t(`finance.categories.${entry.category}`)} · ${formatDay(entry.date, 'd MMM yyyy')}`}
      leading={<IconBadge icon={icon} tone={tone} size={36} />}
      onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
    >
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong" tone={tone} className={entry.reversalId ? 'line-through' : ''}>
          {formatRiyals(entry.amount)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {entry.reversalId ? t('finance.reversed') : kind}
        </AppText>
      </View>
    </ListRow>
  );
}
