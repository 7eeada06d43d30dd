import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/feedback/ConfirmDialog';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { Button } from '../../../components/forms/Button';
import { IconButton } from '../../../components/forms/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { QrScanner } from '../../../components/scanner/QrScanner';
import { playHaptic } from '../../../services/haptics';
import { showToast } from '../../../services/toast';
import { KeepAwake } from '../../Scan/components/KeepAwake';
import { StudentRow } from '../../Scan/components/StudentRow';
import { useRoster } from '../../Scan/roster.hooks';
import { useCardIdentifier } from '../../Scan/scan.hooks';
import { getStudentName } from '../../Scan/studentLabels';
import { useSchedule } from '../../Schedule/schedule.hooks';
import { useMarkPresent, useRoll } from '../attendance.hooks';
import { CountTabs } from '../components/CountTabs';
import { MissingMarksBanner } from '../components/MissingMarksBanner';
import { resetHeadcount, setCounted, useCountedIds } from '../headcountStore';
import { showMarkToast } from '../markFeedback';

const EMPTY_STATES = {
  noAttendees: { icon: 'bus-outline', tone: 'muted' },
  missing: { icon: 'checkmark-done', tone: 'success' },
  counted: { icon: 'bus-outline' },
};

function Headcount({ activity }) {
  const { t } = useTranslation();
  const rosterQuery = useRoster();
  const { present, marks, marksQuery } = useRoll(activity);
  const markPresent = useMarkPresent(activity, marks);
  const identifyCard = useCardIdentifier();
  const countedIds = new Set(useCountedIds(activity.id));
  const [group, setGroup] = useState('missing');
  const [isScanning, setIsScanning] = useState(false);
  const groups = {
    missing: present.filter(({ student }) => !countedIds.has(student.id)),
    counted: present.filter(({ student }) => countedIds.has(student.id)),
  };
  const emptyState = present.length === 0 ? 'noAttendees' : group;

  async function countCard(token) {
    const card = { token };
    const { refusal, student, isLive } = await identifyCard(card);
    if (refusal) {
      showMarkToast(refusal);
      return;
    }
    setCounted(activity.id, student.id, true);
    if (marks.get(student.id)?.status === 'present') {
      playHaptic('success');
      showToast(t('attendance.headcount.count', { name: getStudentName(student) }));
    } else {
      // A student on the bus came on the trip, even if nobody marked them at the start.
      markPresent({ student, card, isLive }, showMarkToast);
    }
  }

  async function confirmReset() {
    const isConfirmed = await confirmAction({
      icon: 'refresh',
      title: t('attendance.headcount.resetTitle'),
      message: t('attendance.headcount.resetMessage'),
      confirmLabel: t('attendance.headcount.reset'),
    });
    if (!isConfirmed) return;
    resetHeadcount();
    setGroup('missing');
  }

  function renderEntry({ student }) {
    const isCounted = countedIds.has(student.id);
    const labelKey = isCounted ? 'attendance.headcount.uncount' : 'attendance.headcount.count';
    const toggleButton = (
      <IconButton
        icon={isCounted ? 'arrow-undo' : 'checkmark'}
        tone="primary"
        label={t(labelKey, { name: getStudentName(student) })}
        onPress={() => setCounted(activity.id, student.id, !isCounted)}
      />
    );
    return <StudentRow student={student} action={toggleButton} />;
  }

  return (
    <ListScreen
      title={t('attendance.headcount.title')}
      subtitle={activity.title}
      actions={
        <IconButton
          icon="refresh"
          label={t('attendance.headcount.reset')}
          disabled={countedIds.size === 0}
          onPress={confirmReset}
        />
      }
      query={marksQuery.isLoading ? marksQuery : rosterQuery}
      items={rosterQuery.data ? groups[group] : []}
      getKey={({ student }) => student.id}
      renderItem={renderEntry}
      empty={
        <StateMessage
          {...EMPTY_STATES[emptyState]}
          title={t(`attendance.headcount.empty.${emptyState}.title`)}
          message={t(`attendance.headcount.empty.${emptyState}.message`)}
        />
      }
      footer={
        <Button
          icon={isScanning ? 'close' : 'scan'}
          variant={isScanning ? 'secondary' : 'primary'}
          label={t(isScanning ? 'attendance.headcount.stopScanning' : 'attendance.headcount.scan')}
          onPress={() => setIsScanning(!isScanning)}
        />
      }
    >
      <KeepAwake />
      {isScanning ? (
        <QrScanner onScan={countCard} deniedMessage={t('attendance.headcount.cameraDenied')} />
      ) : null}
      <MissingMarksBanner marksQuery={marksQuery} />
      <CountTabs
        value={group}
        onChange={setGroup}
        options={Object.entries(groups).map(([value, entries]) => ({
          value,
          tone: value === 'missing' && entries.length > 0 ? 'danger' : 'success',
          label: t(`attendance.headcount.groups.${value}`),
          count: entries.length,
        }))}
      />
    </ListScreen>
  );
}

export function HeadcountScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      title={t('attendance.headcount.title')}
      query={useSchedule()}
      id={route.params.activityId}
    >
      {(activity) => <Headcount activity={activity} />}
    </RecordLoader>
  );
}
