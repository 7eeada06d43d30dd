import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { IconButton } from '../../../components/forms/IconButton';
import { PillGroup } from '../../../components/forms/PillGroup';
import { ListScreen } from '../../../components/layout/ListScreen';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useSeasonTxns } from '../../Bank/bank.hooks';
import { TxnRow } from '../../Bank/components/TxnRow';
import { ViolationRow } from '../../Violations/components/ViolationRow';
import { useViolations } from '../../Violations/violations.hooks';
import { ActivityRecordRow } from '../components/ActivityRecordRow';
import { NoteCard } from '../components/NoteCard';
import { ProfileSummary } from '../components/ProfileSummary';
import { useFollowUps, useStudentProfile } from '../followUp.hooks';

/** Returns each section's empty-state `icon` and ListScreen props, by section name. */
function useProfileSections(profileQuery) {
  const navigation = useNavigation();
  const { id: personId, attendance, excuses } = profileQuery.data;
  const renderActivityRecord = (record) => <ActivityRecordRow record={record} />;
  const openCoinHistory = () => navigation.navigate('CoinHistory', { personId });
  return {
    notes: {
      icon: 'document-text-outline',
      query: useFollowUps({ studentId: personId }),
      renderItem: (followUp) => <NoteCard followUp={followUp} />,
    },
    attendance: {
      icon: 'calendar-outline',
      query: profileQuery,
      items: attendance,
      getKey: (record) => record.activityId,
      renderItem: renderActivityRecord,
    },
    coins: {
      icon: 'wallet-outline',
      query: useSeasonTxns({ personId }),
      renderItem: (txn) => <TxnRow txn={txn} ownerId={personId} onPress={openCoinHistory} />,
    },
    violations: {
      icon: 'shield-checkmark-outline',
      query: useViolations(personId),
      renderItem: (violation) => <ViolationRow violation={violation} />,
    },
    excuses: {
      icon: 'mail-outline',
      query: profileQuery,
      items: excuses,
      renderItem: renderActivityRecord,
    },
  };
}

function StudentProfile({ profileQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSeasonWritable = useIsSeasonWritable();
  const profile = profileQuery.data;
  const sections = useProfileSections(profileQuery);
  const [sectionName, setSectionName] = useState('notes');
  const { icon, ...listProps } = sections[sectionName];
  const sectionOptions = Object.keys(sections).map((value) => ({
    value,
    label: t(`studentProfile.sections.${value}`),
  }));

  return (
    <ListScreen
      title={t('studentProfile.title')}
      actions={
        isSeasonWritable ? (
          <IconButton
            isPrimary
            icon="add"
            label={t('followUp.add')}
            onPress={() => navigation.navigate('FollowUpForm', { personId: profile.id })}
          />
        ) : null
      }
      empty={<StateMessage icon={icon} title={t(`studentProfile.empty.${sectionName}`)} />}
      {...listProps}
    >
      <ProfileSummary profile={profile} />
      <PillGroup
        label={t('studentProfile.sectionsLabel')}
        options={sectionOptions}
        value={sectionName}
        onChange={setSectionName}
      />
    </ListScreen>
  );
}

export function StudentProfileScreen({ route }) {
  const { t } = useTranslation();
  const { personId } = route.params;
  const profileQuery = useStudentProfile(personId);
  return (
    <RecordLoader title={t('studentProfile.title')} query={profileQuery} id={personId}>
      {() => <StudentProfile profileQuery={profileQuery} />}
    </RecordLoader>
  );
}
