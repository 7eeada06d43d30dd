import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isCardNumber, MINUTE_MS } from 'rifqa-core';
import { matchCardNumber, matchToken, scanRefusals } from 'rifqa-core/Scan';
import { useApi, useApiQuery } from '../../services/api.hooks';
import { useIsOnline } from '../../services/connectivity';
import { useRoster, useScanKey, useServerClock } from './roster.hooks';
import { prepareVerifier, verifyQrText } from './tokenVerifier';

// A "card" is the body of POST /scans: `{ token }` or `{ cardCode }`.

const POLL_OPTIONS = { refetchInterval: 5 * MINUTE_MS };

/** A mutation that asks the server who holds a card. */
export function useCardLookup() {
  const api = useApi();
  return useMutation({ mutationFn: (card) => api.post('/scans', card) });
}

/** Reads the server's verdict on a `card` that this phone has already identified. */
export function useCardConfirmation(card) {
  const api = useApi();
  return useApiQuery('/scans', {
    params: card,
    queryFn: () => api.post('/scans', card),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false, refetchAfterWrite: false },
  });
}

function matchCard({ token, cardCode }, { roster, scanKey, now }) {
  if (!roster || !scanKey) return { refusal: { code: 'ROSTER_NOT_CACHED' }, needsLookup: true };
  if (token) {
    const claims = verifyQrText(token, scanKey.publicKey);
    return claims ? matchToken(roster, claims, now) : { refusal: scanRefusals.QR_NOT_RECOGNISED };
  }
  if (isCardNumber(cardCode)) return matchCardNumber(roster, cardCode);
  return { refusal: { code: 'CARD_CODE_NEEDS_SERVER' }, needsLookup: true };
}

/**
 * Returns `identifyCard(card)`, which resolves to `{ student, isLive }` or `{ refusal }`. It uses
 * the cached roster, and waits for the server only when the roster cannot decide.
 */
export function useCardIdentifier() {
  const api = useApi();
  const isOnline = useIsOnline();
  const { data: roster, refetch: refetchRoster } = useRoster(POLL_OPTIONS);
  const scanKey = useScanKey(POLL_OPTIONS).data;
  const toServerTime = useServerClock();

  useEffect(() => {
    if (scanKey) prepareVerifier();
  }, [scanKey]);

  return async function identifyCard(card) {
    const match = matchCard(card, { roster, scanKey, now: toServerTime(Date.now()) });
    if (!match.needsLookup || !isOnline) return match;
    try {
      const { person, live, flags } = await api.post('/scans', card);
      refetchRoster({ cancelRefetch: false });
      return { student: { ...person, flags }, isLive: live };
    } catch (error) {
      return error.isOutcomeUnknown ? match : { refusal: error };
    }
  };
}
