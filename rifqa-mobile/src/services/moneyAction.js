import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from './accountStore';
import { useApi, useInvalidateQueries } from './api.hooks';
import { useIsOnline } from './connectivity';
import { playHaptic } from './haptics';
import {
  addAction,
  findOrCreateAction,
  isActionPending,
  markActionUnanswered,
  removeAction,
} from './pendingMoneyActions';
import { showErrorToast, showToast } from './toast';

const RETRY_DELAYS_MS = [500, 1500];

// These are raised before the Idempotency-Key is read, so they say nothing of an earlier attempt.
const ACCESS_REFUSAL_CODES = [
  'NOT_SIGNED_IN',
  'NOT_ALLOWED',
  'NO_ACTIVE_SEASON',
  'SEASON_READ_ONLY',
];

const waitFor = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Resolves to `{ result }`, `{ error }` for a definite refusal, or `{ isUnknown: true }`. */
async function postWithRetries(api, { key, path, body }, wasSentBefore) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return { result: await api.post(path, body, { headers: { 'Idempotency-Key': key } }) };
    } catch (error) {
      const isRetry = wasSentBefore || retryCount > 0;
      if (isRetry && ACCESS_REFUSAL_CODES.includes(error.code)) return { isUnknown: true };
      if (!error.isOutcomeUnknown) return { error };
      if (retryCount === RETRY_DELAYS_MS.length) return { isUnknown: true };
      await waitFor(RETRY_DELAYS_MS[retryCount]);
    }
  }
}

/** Keeps `action` in storage from before its first request until its outcome is known. */
async function sendAction(api, action) {
  const wasSentBefore = isActionPending(action);
  // Full storage loses only the banner after a restart, so it does not block the request.
  if (!wasSentBefore) await Promise.allSettled([addAction(action)]);
  const outcome = await postWithRetries(api, action, wasSentBefore);
  if (outcome.isUnknown) markActionUnanswered(action);
  else removeAction(action);
  return outcome;
}

/**
 * POSTs a request that moves coins, at most once however often it is retried.
 * - `path` is a string or a function of the body.
 * - `successMessage` is a string or a function of `(result, body)`.
 * - `onRefusal(error, body)` replaces the error toast.
 * - `onUnknown()` runs when no answer came. Close the form there: the banner takes over.
 *
 * `submit(body, { description })` resolves to the result, or to null after a refusal or when no
 * answer came. `description` then names the action in PendingActionsBanner. `body` is stored on the
 * device, so it must hold ids and never a card code.
 */
export function useMoneyAction({
  path,
  successMessage,
  onSuccess,
  onUnknown,
  onRefusal = showErrorToast,
}) {
  const { t } = useTranslation();
  const api = useApi();
  const accountId = usePerson().id;
  const isOnline = useIsOnline();
  const invalidateQueries = useInvalidateQueries();
  const [isPending, setIsPending] = useState(false);
  // A double tap arrives before the next render, so state cannot guard against it.
  const isSendingRef = useRef(false);

  async function submitAction(action) {
    if (isSendingRef.current) return null;
    isSendingRef.current = true;
    setIsPending(true);
    const { result, error, isUnknown } = await sendAction(api, action);
    isSendingRef.current = false;
    setIsPending(false);
    // A refusal also means that a cached balance, stock or price is stale.
    invalidateQueries();

    if (isUnknown) {
      playHaptic('warning');
      showToast(t('moneyAction.unknownToast'), 'info');
      onUnknown?.();
      return null;
    }
    if (error) {
      playHaptic('error');
      onRefusal(error, action.body);
      return null;
    }
    playHaptic('success');
    const message =
      typeof successMessage === 'function' ? successMessage(result, action.body) : successMessage;
    if (message) showToast(message);
    onSuccess?.(result, action.body);
    return result;
  }

  function submit(body, { description }) {
    const requestPath = typeof path === 'function' ? path(body) : path;
    return submitAction(findOrCreateAction({ accountId, path: requestPath, body, description }));
  }

  return { submit, resubmit: submitAction, isPending, isDisabled: !isOnline };
}
