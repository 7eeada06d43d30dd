import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge } from '../../../components/display/IconBadge';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListRow } from '../../../components/layout/ListRow';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useFormatters } from '../../../services/formatters';
import { SeasonStatusTag } from '../components/SeasonStatusTag';
import { useSeasons } from '../seasons.hooks';

export function SeasonsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const seasonsQuery = useSeasons();
  const addAction = {
    icon: 'add',
    label: t('seasons.add'),
    onPress: () => navigation.navigate('SeasonForm'),
  };

  return (
    <ListScreen
      title={t('seasons.title')}
      actions={<IconButton isPrimary {...addAction} />}
      query={seasonsQuery}
      empty={
        <StateMessage
          icon="sunny-outline"
          title={t('seasons.emptyTitle')}
          message={t('seasons.emptyMessage')}
          action={addAction}
        />
      }
      renderItem={(season) => (
        <ListRow
          title={season.name}
          subtitle={`${formatDay(season.startDate, 'd MMM')} – ${formatDay(season.endDate, 'd MMM yyyy')}`}
          leading={<IconBadge icon="sunny" tone={season.status === 'active' ? 'coin' : 'muted'} />}

          onPress={() => navigation.navigate('Season', { seasonId: season.id })}
        >
          <View className="mt-1.5">
            <SeasonStatusTag status={season.status} />
          </View>
        </ListRow>
      )}
    />
  );
}
