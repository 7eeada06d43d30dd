import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearchText } from 'rifqa-core';
import { Banner } from '../../../components/feedback/Banner';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { SearchInput } from '../../../components/forms/Input';
import { ListScreen } from '../../../components/layout/ListScreen';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useFormatters } from '../../../services/formatters';
import { useWritePermission } from '../../../services/seasonStatus';
import { useDebouncedValue } from '../../../services/time.hooks';
import { useRoster } from '../../Scan/roster.hooks';
import { useSchedule } from '../../Schedule/schedule.hooks';
import { useMarkPresent, useRoll } from '../attendance.hooks';
import { CountTabs } from '../components/CountTabs';
import { MarkSheet } from '../components/MarkSheet';
import { MissingMarksBanner } from '../components/MissingMarksBanner';
import { RollRow } from '../components/RollRow';
import { showMarkToast } from '../markFeedback';

const STATUS_TONES = { present: 'success', excused: 'info', absent: 'danger' };

/** Returns the entries of every status that match `searchText`, or null when it is blank. */
function useRollSearch({ present, excused, absent }, searchText) {
  const debouncedText = useDebouncedValue(searchText.trim());
  return useMemo(() => {
    if (!debouncedText) return null;
    return [...absent, ...excused, ...present].filter(({ student }) =>
      matchesSearchText(
        [student.displayName, student.teamName, student.cardNumber].join(' '),
        debouncedText,
      ),
    );
  }, [present, excused, absent, debouncedText]);
}

function Roll({ activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const rosterQuery = useRoster({ refetchOnMount: 'always' });
  const roll = useRoll(activity);
  const markPresent = useMarkPresent(activity, roll.marks);
  const isCancelled = activity.status === 'cancelled';
  const canMark = useWritePermission('takeAttendance') && !isCancelled;
  const [status, setStatus] = useState('absent');
  const [searchText, setSearchText] = useState('');
  const [selectedStudent, setSelectedStudent] = useState(null);
  const matches = useRollSearch(roll, searchText);
  // Until the marks arrive, every student would be listed as absent.
  const blockingQuery = roll.marksQuery.isLoading ? roll.marksQuery : rosterQuery;
  const isLoaded = blockingQuery.data !== undefined;

  const markByName = (student) => markPresent({ student }, showMarkToast);

  function selectStatus(nextStatus) {
    setStatus(nextStatus);
    setSearchText('');
  }

  function renderEntry({ student, mark }) {
    const markButton = (
      <IconButton
        icon="checkmark"
        tone="primary"
        label={t('attendance.markStudentPresent', { name: student.displayName })}
        onPress={() => markByName(student)}
      />
    );
    return (
      <RollRow
        student={student}
        mark={mark}
        action={canMark && mark?.status !== 'present' ? markButton : null}
        onPress={canMark ? () => setSelectedStudent(student) : undefined}
      />
    );
  }

  const headcountButton = (
    <Button
      icon="bus"
      label={t('attendance.headcount.title')}
      onPress={() => navigation.navigate('Headcount', { activityId: activity.id })}
    />
  );

  return (
    <>
      <ListScreen
        title={activity.title}
        subtitle={formatDateTime(activity.startsAt)}
        query={blockingQuery}
        items={isLoaded ? (matches ?? roll[status]) : []}
        getKey={({ student }) => student.id}
        renderItem={renderEntry}
        footer={canMark && activity.type === 'trip' ? headcountButton : null}
        empty={
          <StateMessage
            icon={matches ? 'search-outline' : 'people-outline'}
            title={t(`attendance.empty.${matches ? 'search' : status}.title`)}
            message={t(`attendance.empty.${matches ? 'search' : status}.message`)}
          />
        }
      >
        {isCancelled ? <Banner tone="coin" message={t('refusals.ATTENDANCE_CANCELLED')} /> : null}
        <MissingMarksBanner marksQuery={roll.marksQuery} />
        {isLoaded ? (
          <>
            <CountTabs
              value={matches ? null : status}
              onChange={selectStatus}
              options={Object.entries(STATUS_TONES).map(([value, tone]) => ({
                value,
                tone,
                label: t(`attendance.statuses.${value}`),
                count: roll[value].length,
              }))}
            />
            <SearchInput
              label={t('attendance.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        ) : null}
      </ListScreen>
      {selectedStudent ? (
        <MarkSheet
          activityId={activity.id}
          student={selectedStudent}
          mark={roll.marks.get(selectedStudent.id)}
          onMarkPresent={markByName}
          onClose={() => setSelectedStudent(null)}
        />
      ) : null}
    </>
  );
}

export function RollScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('attendance.title')} query={useSchedule()} id={route.params.activityId}>
      {(activity) => <Roll activity={activity} />}
    </RecordLoader>
  );
}
