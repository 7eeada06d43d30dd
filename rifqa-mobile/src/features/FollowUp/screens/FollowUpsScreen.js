import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FOLLOW_UP_STATUSES } from 'rifqa-core/FollowUp';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { PillGroup } from '../../../components/forms/PillGroup';
import { SegmentedTabs } from '../../../components/forms/SegmentedTabs';
import { ListScreen } from '../../../components/layout/ListScreen';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { PersonPickerSheet } from '../../Participants/components/PersonPickerSheet';
import { PersonRow } from '../../Participants/components/PersonRow';
import { FlagTags } from '../components/FlagTags';
import { NoteCard } from '../components/NoteCard';
import { useFollowUps, useStudentsNeedingAttention } from '../followUp.hooks';

export function FollowUpsScreen({ navigation }) {
  const { t } = useTranslation();
  const isSeasonWritable = useIsSeasonWritable();
  const [tabName, setTabName] = useState('attention');
  const [status, setStatus] = useState('open');
  // `{ title, screenName }` while the student picker is open. The picked student opens `screenName`.
  const [picker, setPicker] = useState(null);
  const addAction = {
    icon: 'add',
    label: t('followUp.add'),
    onPress: () => setPicker({ title: t('followUp.pickStudent'), screenName: 'FollowUpForm' }),
  };
  const findAction = {
    icon: 'search',
    label: t('followUp.findStudent'),
    onPress: () => setPicker({ title: t('followUp.findStudent'), screenName: 'StudentProfile' }),
  };

  const listPropsByTab = {
    attention: {
      query: useStudentsNeedingAttention(),
      empty: (
        <StateMessage
          icon="happy-outline"
          tone="success"
          title={t('followUp.attentionEmptyTitle')}
          message={t('followUp.attentionEmptyMessage')}
        />
      ),
      renderItem: (student) => (
        <PersonRow
          person={student}
          subtitle={student.teamName ?? ''}
          onPress={() => navigation.navigate('StudentProfile', { personId: student.id })}
        >
          <FlagTags flags={student.flags} className="pt-1.5" />
        </PersonRow>
      ),
    },
    notes: {
      query: useFollowUps({ status }),
      empty: (
        <StateMessage
          icon="document-text-outline"
          title={t('followUp.notesEmptyTitle')}
          message={t('followUp.notesEmptyMessage')}
          action={isSeasonWritable ? addAction : null}
        />
      ),
      renderItem: (followUp) => <NoteCard showsStudent followUp={followUp} />,
    },
  };

  function openPickedStudent(student) {
    if (picker.screenName === 'FollowUpForm') setTabName('notes');
    setPicker(null);
    navigation.navigate(picker.screenName, { personId: student.id });
  }

  return (
    <>
      <ListScreen
        title={t('followUp.title')}
        actions={
          <>
            <IconButton {...findAction} />
            {isSeasonWritable ? <IconButton isPrimary {...addAction} /> : null}
          </>
        }
        {...listPropsByTab[tabName]}
      >
        <SegmentedTabs
          options={Object.keys(listPropsByTab).map((value) => ({
            value,
            label: t(`followUp.tabs.${value}`),
          }))}
          value={tabName}
          onChange={setTabName}
        />
        {tabName === 'notes' ? (
          <PillGroup
            label={t('followUp.statusLabel')}
            options={FOLLOW_UP_STATUSES.map((value) => ({
              value,
              label: t(`followUp.status.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        ) : null}
      </ListScreen>
      {picker ? (
        <PersonPickerSheet
          title={picker.title}
          onSelect={openPickedStudent}
          onClose={() => setPicker(null)}
        />
      ) : null}
    </>
  );
}
