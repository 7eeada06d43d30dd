import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/feedback/QueryView';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { FieldFrame } from '../../../components/forms/BoundField';
import { PillGroup } from '../../../components/forms/PillGroup';
import { Screen } from '../../../components/layout/Screen';
import { PeoplePickerSheet } from '../../Participants/components/PeoplePickerSheet';
import { useTeamOptions } from '../../Participants/personOptions';
import { useDeliveryProgress } from '../cardDistribution.hooks';
import { DeliverySection } from '../components/DeliverySection';
import { PrintSection } from '../components/PrintSection';

/** `choice` is 'everyone', 'chosen' or a team's id. */
function toAudience(choice, chosenPeople) {
  if (choice === 'everyone') return {};
  return choice === 'chosen' ? { personIds: chosenPeople.map(({ id }) => id) } : { teamId: choice };
}

function AudienceActions({ audience }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progressQuery = useDeliveryProgress(audience, 'mail');
  const importAction = {
    label: t('rosterImport.title'),
    onPress: () => navigation.navigate('RosterImport'),
  };
  return (
    <QueryView query={progressQuery}>
      {({ counts }) =>
        counts.total === 0 ? (
          <StateMessage
            icon="id-card-outline"
            title={t('cardDistribution.emptyTitle')}
            message={t('cardDistribution.emptyMessage')}
            action={importAction}
          />
        ) : (
          <>
            <PrintSection key={counts.total} audience={audience} holderCount={counts.total} />
            <DeliverySection audience={audience} />
          </>
        )
      }
    </QueryView>
  );
}

export function PrintedCardsScreen() {
  const { t } = useTranslation();
  const [choice, setChoice] = useState('everyone');
  const [chosenPeople, setChosenPeople] = useState([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chosenLabel =
    choice === 'chosen'
      ? t('cardDistribution.chosen', { total: chosenPeople.length })
      : t('cardDistribution.choosePeople');
  const options = [
    { value: 'everyone', label: t('cardDistribution.everyone') },
    ...useTeamOptions(),
    { value: 'chosen', label: chosenLabel },
  ];

  function choosePeople(people) {
    setChosenPeople(people);
    setChoice(people.length > 0 ? 'chosen' : 'everyone');
    setIsPickerOpen(false);
  }

  return (
    <Screen title={t('cardDistribution.title')}>
      <FieldFrame label={t('cardDistribution.audience')}>
        <PillGroup
          label={t('cardDistribution.audience')}
          options={options}
          value={choice}
          onChange={(value) => (value === 'chosen' ? setIsPickerOpen(true) : setChoice(value))}
        />
      </FieldFrame>
      <AudienceActions audience={toAudience(choice, chosenPeople)} />
      {isPickerOpen ? (
        <PeoplePickerSheet
          title={t('cardDistribution.choosePeople')}
          role={null}
          initialSelection={chosenPeople}
          onDone={choosePeople}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
