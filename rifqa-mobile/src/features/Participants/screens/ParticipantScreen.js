import { useTranslation } from 'react-i18next';
import { canManagePerson, isFormerMember } from 'rifqa-core/Participants';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/forms/Button';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { IconButton } from '../../../components/forms/IconButton';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { Screen } from '../../../components/layout/Screen';
import { usePerson } from '../../../services/accountStore';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { DELIVERY_POLL_INTERVAL_MS } from '../../CardDistribution/cardDistribution.hooks';
import { useIsCurrentSeason } from '../../Seasons/seasons.hooks';
import { AdminAccessSection } from '../components/AdminAccessSection';
import { CardSection } from '../components/CardSection';
import { PersonLinks } from '../components/PersonLinks';
import { PersonSummary } from '../components/PersonSummary';
import { useAddToSeason, useParticipant, useRemoveFromSeason } from '../participants.hooks';

function getRefetchInterval(query) {
  const statuses = Object.values(query.state.data?.deliveryStatuses ?? {});
  return statuses.includes('queued') && DELIVERY_POLL_INTERVAL_MS;
}

function ParticipantDetails({ person, onEdit }) {
  const { t } = useTranslation();
  const isManageable = canManagePerson(usePerson(), person);
  const isEditable = useIsCurrentSeason() && isManageable;
  const isSeasonWritable = useIsSeasonWritable();
  const addToSeason = useAddToSeason(person.id);
  const removeFromSeason = useRemoveFromSeason(person.id);
  const AccessSection = person.role === 'admin' ? AdminAccessSection : CardSection;

  return (
    <Screen
      title={t('participants.person')}
      actions={
        isEditable ? (
          <IconButton icon="create-outline" label={t('participants.edit')} onPress={onEdit} />
        ) : null
      }
    >
      <PersonSummary person={person} />
      {isSeasonWritable && isFormerMember(person) ? (
        <Banner
          title={t('participants.statuses.former')}
          message={t('participants.season.formerMessage')}
        >
          <Button
            isCompact
            label={t('participants.season.add')}
            isBusy={addToSeason.isPending}
            onPress={addToSeason.mutate}
          />
        </Banner>
      ) : null}
      {isEditable ? <AccessSection person={person} /> : null}
      {isManageable ? null : (
        <Banner icon="lock-closed" message={t('refusals.PERSON_NOT_MANAGEABLE')} />
      )}
      <PersonLinks person={person} />
      {isManageable && isSeasonWritable && person.balance === 0 && person.role !== 'admin' ? (
        <DeleteButton
          label={t('participants.season.remove')}
          title={t('participants.season.removeTitle', { name: person.displayName })}
          message={t('participants.season.removeMessage')}
          confirmLabel={t('participants.season.remove')}
          mutation={removeFromSeason}
        />
      ) : null}
    </Screen>
  );
}

export function ParticipantScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { personId } = route.params;
  const personQuery = useParticipant(personId, { refetchInterval: getRefetchInterval });
  return (
    <RecordLoader title={t('participants.person')} query={personQuery} id={personId}>
      {(person) => (
        <ParticipantDetails
          key={personId}
          person={person}
          onEdit={() => navigation.navigate('ParticipantForm', { personId })}
        />
      )}
    </RecordLoader>
  );
}
