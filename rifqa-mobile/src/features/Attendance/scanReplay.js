import { hasPermission } from 'rifqa-core';
import { attendanceRefusals } from 'rifqa-core/Attendance';
import { useAccountStore } from '../../services/accountStore';
import { listScans, updateScan } from './scanQueue';

// These statuses refuse the sender or the moment, not the scan.
const RETRYABLE_STATUSES = [401, 403, 429];

let activeReplay = null;

/** Returns the account that made `scan` or, after its sign-out, a colleague's on this phone. */
function findSender(scan) {
  const senders = Object.values(useAccountStore.getState().accounts).filter(
    (account) =>
      account.associationId === scan.associationId && hasPermission(account, 'takeAttendance'),
  );
  return senders.find((account) => account.id === scan.scannedBy) ?? senders[0];
}

const findNextScan = () => listScans().find((scan) => scan.state === 'pending' && findSender(scan));

/** Resolves to the changes that the server's answer makes to `scan`, or null to retry it later. */
async function sendScan(apiClient, scan) {
  const { activityId, personId, scannedAt, cardNumber, isFlagged } = scan;
  const api = apiClient.forAccount(findSender(scan).id);
  try {
    await api.post('/attendance', { activityId, personId, scannedAt, cardNumber, isFlagged });
    return { state: 'sent', refusalCode: null };
  } catch (error) {
    if (!error.status || error.isOutcomeUnknown || RETRYABLE_STATUSES.includes(error.status)) {
      return null;
    }
    const isDuplicate = error.code === attendanceRefusals.ALREADY_MARKED.code;
    return { state: isDuplicate ? 'sent' : 'refused', refusalCode: error.code };
  }
}

async function sendPendingScans(apiClient) {
  for (let scan = findNextScan(); scan; scan = findNextScan()) {
    const changes = await sendScan(apiClient, scan);
    if (!changes) return;
    await updateScan(scan, { ...changes, sentAt: Date.now() });
  }
}

/** Sends pending scans one by one, in order. A call during a replay joins that replay. */
export function replayScans(apiClient) {
  activeReplay ??= sendPendingScans(apiClient).finally(() => {
    activeReplay = null;
  });
  return activeReplay;
}
