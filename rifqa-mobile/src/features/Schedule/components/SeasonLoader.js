import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Screen } from '../../../components/layout/Screen';
import { usePermission, usePerson } from '../../../services/accountStore';
import { useSeason } from '../../Seasons/seasons.hooks';

function NoSeasonMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreateSeason = usePermission('manageSeasons');
  const createAction = {
    icon: 'add',
    label: t('schedule.createSeason'),
    onPress: () => navigation.navigate('SeasonForm'),
  };
  return (
    <StateMessage
      icon="sunny-outline"
      title={t('schedule.noSeasonTitle')}
      message={t('schedule.noSeasonMessage')}
      action={canCreateSeason ? createAction : null}
    />
  );
}

/** Renders `children(season)`, or else a screen with the loading, error or no-season state. */
export function SeasonLoader({ title, children }) {
  const { seasonId } = usePerson();
  const seasonQuery = useSeason();
  if (seasonQuery.data) return children(seasonQuery.data);
  return (
    <Screen title={title}>
      {seasonId === null ? <NoSeasonMessage /> : <QueryView query={seasonQuery} />}
    </Screen>
  );
}
