// This phone's attendance scans, one storage row each. They belong to no account, so a sign-out
// keeps them. Every later release must read format version 1: see docs/offline.md.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from 'rifqa-core';
import { create } from 'zustand';
import { createSerialQueue } from '../../services/serialQueue';
import { readStorageRows, removeStorageRows } from '../../services/storageRows';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'rifqa.scan.';
// A sent scan stands in for its mark until the roll is fetched again.
const SENT_SCAN_RETENTION_MS = DAY_MS;

const runSerially = createSerialQueue();

/** `scans` is in scan order. */
export const useScanQueue = create(() => ({ scans: [] }));

export const getScanKey = ({ activityId, personId }) => `${KEY_PREFIX}${activityId}.${personId}`;

export const listScans = () => useScanQueue.getState().scans;

export function findScan({ activityId, personId }) {
  return listScans().find((scan) => scan.personId === personId && scan.activityId === activityId);
}

function setScans(scans) {
  useScanQueue.setState({ scans: scans.sort((first, second) => first.sequence - second.sequence) });
}

function listOtherScans(scan) {
  const storedScan = findScan(scan);
  return listScans().filter((candidate) => candidate !== storedScan);
}

async function storeScan(scan) {
  await AsyncStorage.setItem(getScanKey(scan), JSON.stringify(scan));
  setScans([...listOtherScans(scan), scan]);
}

export function loadScans() {
  const isExpired = (scan) =>
    scan.state === 'sent' && Date.now() - scan.sentAt > SENT_SCAN_RETENTION_MS;
  return runSerially(async () => {
    const scans = (await readStorageRows(KEY_PREFIX))
      .map(([, json]) => JSON.parse(json))
      .filter((scan) => scan.version === FORMAT_VERSION);
    setScans(scans.filter((scan) => !isExpired(scan)));
    await removeStorageRows(scans.filter(isExpired).map(getScanKey));
  });
}

/** Resolves to true once `scan` is stored, or to false when the same mark is already pending. */
export function enqueueScan(scan) {
  return runSerially(async () => {
    if (findScan(scan)?.state === 'pending') return false;
    const sequence = (listScans().at(-1)?.sequence ?? 0) + 1;
    await storeScan({ ...scan, version: FORMAT_VERSION, sequence, state: 'pending' });
    return true;
  });
}

/** Does nothing when `scan` has been removed. */
export function updateScan(scan, changes) {
  return runSerially(async () => {
    const storedScan = findScan(scan);
    if (storedScan) await storeScan({ ...storedScan, ...changes });
  });
}

export function removeScan(scan) {
  return runSerially(async () => {
    await AsyncStorage.removeItem(getScanKey(scan));
    setScans(listOtherScans(scan));
  });
}
