import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFormerMember } from 'rifqa-core/Participants';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useIsCurrentSeason } from '../../Seasons/seasons.hooks';
import { NoSeasonBanner } from '../components/NoSeasonBanner';
import { PeopleFilterBar } from '../components/PeopleFilterBar';
import { PersonRow } from '../components/PersonRow';
import { PersonTags } from '../components/PersonTags';
import { RosterShortcuts } from '../components/RosterShortcuts';
import { useAddToSeason, usePeople, usePeopleCounts } from '../participants.hooks';

function AddToSeasonButton({ person }) {
  const { t } = useTranslation();
  const addToSeason = useAddToSeason(person.id);
  return (
    <IconButton
      icon="person-add-outline"
      tone="primary"
      label={t('participants.season.addNamed', { name: person.displayName })}
      disabled={addToSeason.isPending}
      onPress={addToSeason.mutate}
    />
  );
}

function useCountSummary() {
  const { t } = useTranslation();
  const counts = usePeopleCounts().data;
  return ['student', 'supervisor']
    .filter((role) => counts?.[role] > 0)
    .map((role) => t(`participants.counts.${role}`, { count: counts[role] }))
    .join(' · ');
}

export function ParticipantsScreen({ navigation }) {
  const { t } = useTranslation();
  const isCurrentSeason = useIsCurrentSeason();
  const isSeasonWritable = useIsSeasonWritable();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const peopleQuery = usePeople({ search, ...filters });
  const countSummary = useCountSummary();
  const addAction = {
    icon: 'add',
    label: t('participants.add'),
    onPress: () => navigation.navigate('ParticipantForm'),
  };

  return (
    <ListScreen
      title={t('participants.title')}
      subtitle={countSummary}
      actions={isCurrentSeason ? <IconButton isPrimary {...addAction} /> : null}
      query={peopleQuery}
      empty={
        <StateMessage
          icon="people-outline"
          title={t('participants.noMatchTitle')}
          message={t('participants.noMatchMessage')}
          action={isCurrentSeason ? addAction : null}
        />
      }
      renderItem={(person) => (
        <PersonRow
          person={person}
          subtitle=""
          action={
            isSeasonWritable && isFormerMember(person) ? (
              <AddToSeasonButton person={person} />
            ) : null
          }
          onPress={() => navigation.navigate('Participant', { personId: person.id })}
        >
          <PersonTags person={person} />
        </PersonRow>
      )}
    >
      {isSeasonWritable ? <RosterShortcuts /> : null}
      {isCurrentSeason && !isSeasonWritable ? <NoSeasonBanner /> : null}
      <PeopleFilterBar
        search={search}
        onSearch={setSearch}
        filters={filters}
        onFilter={setFilters}
      />
    </ListScreen>
  );
}
