import { randomUUID } from 'expo-crypto';
import { DAY_MS, HOUR_MS } from 'rifqa-core';
import { IDEMPOTENCY_KEY_TTL_MS } from 'rifqa-core/Bank';
import { createPersistedStore } from './persistedStore';

// Sending an action again is safe only while the server still holds its key.
const MAX_ACTION_AGE_MS = IDEMPOTENCY_KEY_TTL_MS - DAY_MS;
const KEY_REUSE_WINDOW_MS = HOUR_MS;

/**
 * `actions` are the confirmed money actions that have no answer yet, each
 * `{ key, accountId, path, body, description, createdAt }`. `firstAttemptKeys` are those
 * that their form is still sending. It is not persisted, so a restart leaves them unanswered.
 */
export const usePendingActionStore = createPersistedStore(
  'pendingMoneyActions',
  { actions: [], firstAttemptKeys: [] },
  { partialize: ({ actions }) => ({ actions }) },
);

export const isActionExpired = (action, now) => now - action.createdAt > MAX_ACTION_AGE_MS;

/** Repeating a recent unanswered request is a retry, so it keeps the Idempotency-Key. */
export function findOrCreateAction({ accountId, path, body, description }) {
  const now = Date.now();
  const isSameRequest = (action) =>
    action.accountId === accountId &&
    action.path === path &&
    JSON.stringify(action.body) === JSON.stringify(body) &&
    now - action.createdAt < KEY_REUSE_WINDOW_MS;
  const pendingAction = usePendingActionStore.getState().actions.find(isSameRequest);
  return pendingAction ?? { key: randomUUID(), accountId, path, body, description, createdAt: now };
}

export function isActionPending({ key }) {
  return usePendingActionStore.getState().actions.some((action) => action.key === key);
}

/** Resolves once `action` is in storage, so that it survives a crash during the request. */
export async function addAction(action) {
  await usePendingActionStore.setState(({ actions, firstAttemptKeys }) => ({
    actions: [...actions.filter((other) => !isActionExpired(other, Date.now())), action],
    firstAttemptKeys: [...firstAttemptKeys, action.key],
  }));
}

export function markActionUnanswered({ key }) {
  usePendingActionStore.setState(({ firstAttemptKeys }) => ({
    firstAttemptKeys: firstAttemptKeys.filter((otherKey) => otherKey !== key),
  }));
}

export function removeAction({ key }) {
  usePendingActionStore.setState(({ actions, firstAttemptKeys }) => ({
    actions: actions.filter((action) => action.key !== key),
    firstAttemptKeys: firstAttemptKeys.filter((otherKey) => otherKey !== key),
  }));
}
