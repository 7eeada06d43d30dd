import { randomUUID } from 'expo-crypto';
import { DAY_MS, HOUR_MS } from 'rifqa-core';
import { IDEMPOTENCY_KEY_TTL_MS } from 'rifqa-core/Bank';
import { createPersistedStore } from './persistedStore';

// Sending an action again is safe only while the server still holds its key.
const MAX_ACTION_AGE_MS = IDEMPOTENCY_KEY_TTL_MS - DAY_MS;
const KEY_REUSE_WINDOW_MS = HOUR_MS;

/**
 * `actions` are the confirmed money actions that have no answer yet, each
 * `{ key, accountId, path, body, description, createdAt }`. `sendingKeys` is not persisted.
 */
export const usePendingActionStore = createPersistedStore(
  'pendingMoneyActions',
  { actions: [], sendingKeys: [] },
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
export async function markActionSending(action) {
  const isKept = (other) => other.key !== action.key && !isActionExpired(other, Date.now());
  await usePendingActionStore.setState(({ actions, sendingKeys }) => ({
    actions: [...actions.filter(isKept), action],
    sendingKeys: [...sendingKeys, action.key],
  }));
}

export function markActionUnanswered({ key }) {
  usePendingActionStore.setState(({ sendingKeys }) => ({
    sendingKeys: sendingKeys.filter((sendingKey) => sendingKey !== key),
  }));
}

export function removeAction({ key }) {
  usePendingActionStore.setState(({ actions, sendingKeys }) => ({
    actions: actions.filter((action) => action.key !== key),
    sendingKeys: sendingKeys.filter((sendingKey) => sendingKey !== key),
  }));
}
