import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { usePermission, usePerson } from '../../../services/accountStore';
import { useSeasons } from '../../Seasons/seasons.hooks';

/** Offers the next step in the seasons' cycle: create one, start a draft, or close an ended one. */
export function SeasonPrompt({ today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { seasonId, seasonStatus } = usePerson();
  const canManageSeasons = usePermission('manageSeasons');
  const seasons = useSeasons().data?.items ?? [];
  const openSeason = (season) => navigation.navigate('Season', { seasonId: season.id });

  if (seasonStatus === 'active') {
    const endedSeason = seasons.find(({ id, endDate }) => id === seasonId && endDate < today);
    if (!endedSeason || !canManageSeasons) return null;
    return (
      <Banner tone="coin" icon="flag" message={t('overview.endedMessage')}>
        <Button
          isCompact
          label={t('overview.reviewSeason')}
          onPress={() => openSeason(endedSeason)}
        />
      </Banner>
    );
  }

  const draft = seasons.find(({ status }) => status === 'draft');
  const action = draft
    ? { label: t('overview.openDraft', { name: draft.name }), onPress: () => openSeason(draft) }
    : { icon: 'add', label: t('seasons.add'), onPress: () => navigation.navigate('SeasonForm') };
  return (
    <StateMessage
      icon="sunny-outline"
      title={t(seasonId ? 'overview.closedTitle' : 'seasons.emptyTitle')}
      message={t(seasonId ? 'overview.closedMessage' : 'seasons.emptyMessage')}
      action={canManageSeasons ? action : null}
    />
  );
}
