import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { attendanceRefusals, buildRoll, mergeMarks } from 'rifqa-core/Attendance';
import { usePerson } from '../../services/accountStore';
import { useApi, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useIsOnline } from '../../services/connectivity';
import { useServices } from '../../services/servicesContext';
import { useRoster, useServerClock } from '../Scan/roster.hooks';
import { enqueueScan, findScan, removeScan, updateScan, useScanQueue } from './scanQueue';
import { replayScans } from './scanReplay';

// Shows the marks of other gates.
const MARKS_POLL_INTERVAL_MS = 20_000;
const NO_MARKS = { items: [], requestedAt: 0 };

export function useAttendanceCounts() {
  return useApiQuery('/attendance/counts');
}

/** Returns this association's `{ pending, refused }` scans. */
export function useUnsentScans() {
  const { associationId } = usePerson();
  const scans = useScanQueue((state) => state.scans);
  const filterScans = (state) =>
    scans.filter((scan) => scan.state === state && scan.associationId === associationId);
  return { pending: filterScans('pending'), refused: filterScans('refused') };
}

function useServerMarks(activityId) {
  const api = useApi();
  const isFocused = useIsFocused();
  const path = `/activities/${activityId}/attendance`;
  async function fetchMarks() {
    const requestedAt = Date.now();
    return { ...(await api.get(path)), requestedAt };
  }
  return useApiQuery(path, {
    queryFn: fetchMarks,
    enabled: Boolean(activityId) && isFocused,
    refetchInterval: MARKS_POLL_INTERVAL_MS,
  });
}

/**
 * Returns `{ present, excused, absent, marks, marksQuery }` for `activity` (which may be null),
 * from the cached roster, the server's marks and this phone's scans.
 */
export function useRoll(activity) {
  const students = useRoster().data?.students;
  const marksQuery = useServerMarks(activity?.id);
  const serverMarks = marksQuery.data ?? NO_MARKS;
  const scans = useScanQueue((state) => state.scans);
  const roll = useMemo(() => {
    if (!activity) return { present: [], excused: [], absent: [], marks: new Map() };
    const activityScans = scans.filter((scan) => scan.activityId === activity.id);
    const marks = mergeMarks(serverMarks, activityScans);
    return { ...buildRoll({ activity, students: students ?? [], marks }), marks };
  }, [activity, students, serverMarks, scans]);
  return { ...roll, marksQuery };
}

/**
 * Returns `markPresent({ student, card?, isLive? }, onResult)`. `onResult(refusal)` gets null as
 * soon as the scan is stored, and is called again if the server then refuses it.
 */
export function useMarkPresent(activity, marks) {
  const { apiClient } = useServices();
  const person = usePerson();
  const isOnline = useIsOnline();
  const toServerTime = useServerClock();

  async function storeScan(scan) {
    try {
      const isNew = marks.get(scan.personId)?.status !== 'present' && (await enqueueScan(scan));
      return isNew ? null : attendanceRefusals.ALREADY_MARKED;
    } catch {
      return { code: 'SCAN_NOT_STORED' };
    }
  }

  return async function markPresent({ student, card, isLive }, onResult) {
    const isStaticToken = Boolean(card?.token) && !isLive;
    const scan = {
      associationId: person.associationId,
      scannedBy: person.id,
      activityId: activity.id,
      personId: student.id,
      cardNumber: card?.token ? student.cardNumber : null,
      scannedAt: new Date(toServerTime(Date.now())).toISOString(),
      isFlagged: isStaticToken && !isOnline,
    };
    const refusal = await storeScan(scan);
    onResult(refusal);
    if (refusal || !isOnline) return;

    await replayScans(apiClient);
    const { state, refusalCode } = findScan(scan) ?? {};
    if (refusalCode) onResult({ code: refusalCode });
    // The connection was already lost, so the server did not check this card at the gate.
    if (state === 'pending' && isStaticToken) await updateScan(scan, { isFlagged: true });
  };
}

/** The mutation takes `{ personId, status }`, where `status` is 'excused' or 'absent'. */
export function useCorrectMark(activityId) {
  const { t } = useTranslation();
  async function correctMark(api, { personId, status }) {
    const mark = await api.put(`/activities/${activityId}/attendance/${personId}`, { status });
    await removeScan({ activityId, personId });
    return mark;
  }
  return useApiMutation(correctMark, { successMessage: t('common.saved') });
}
