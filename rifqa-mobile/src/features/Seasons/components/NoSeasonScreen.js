import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Screen } from '../../../components/layout/Screen';
import { usePermission } from '../../../services/accountStore';

/** Replaces a season-scoped screen while the signed-in person has no season. */
export function NoSeasonScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = usePermission('admin');
  const canCreateSeason = usePermission('manageSeasons');
  const createAction = {
    icon: 'add',
    label: t('seasons.none.create'),
    onPress: () => navigation.navigate('SeasonForm'),
  };
  return (
    <Screen title={title}>
      <StateMessage
        icon="sunny-outline"
        title={t('seasons.none.title')}
        message={t(isAdmin ? 'seasons.emptyMessage' : 'seasons.none.memberMessage')}
        action={canCreateSeason ? createAction : null}
      />
    </Screen>
  );
}
