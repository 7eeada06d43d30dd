import { keepPreviousData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useIsOnline } from '../../services/connectivity';
import { useDebouncedValue } from '../../services/time.hooks';

/** Lists people by `{ search?, role?, teamId?, status? }`. Search results are not persisted. */
export function usePeople({ search = '', ...filters } = {}) {
  const searchText = useDebouncedValue(search.trim());
  return useApiList('/people', {
    params: { ...filters, search: searchText || undefined },
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
    meta: { persist: searchText === '' },
  });
}

export function usePeopleCounts() {
  return useApiQuery('/people-counts');
}

export function useParticipant(personId, options) {
  return useApiQuery(`/people/${personId}`, { enabled: Boolean(personId), ...options });
}

/** Submitting the same values again, after a lost reply, does not add a second person. */
export function useAddParticipant() {
  const [keysByBody] = useState(() => new Map());
  return useApiMutation((api, body) => {
    const bodyJson = JSON.stringify(body);
    if (!keysByBody.has(bodyJson)) keysByBody.set(bodyJson, randomUUID());
    return api.post('/people', body, { headers: { 'Idempotency-Key': keysByBody.get(bodyJson) } });
  });
}

export function useUpdateParticipant(personId) {
  const { t } = useTranslation();
  return useApiMutation((api, body) => api.patch(`/people/${personId}`, body), {
    successMessage: t('common.saved'),
  });
}

/** A mutation, so that the code never enters the query cache. */
export function useRevealCard(personId) {
  return useApiMutation((api) => api.get(`/people/${personId}/card`));
}

export function useReissueCard(personId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.post(`/people/${personId}/card`), {
    successMessage: t('participants.card.reissued'),
  });
}

export function useRevokeCard(personId) {
  return useApiMutation((api) => api.delete(`/people/${personId}/card`));
}

export function useReinstateAdmin(personId) {
  return useApiMutation((api) => api.post(`/people/${personId}/invitation`));
}

export function useAddToSeason(personId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.put(`/people/${personId}/membership`), {
    successMessage: t('participants.season.added'),
  });
}

export function useRemoveFromSeason(personId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/people/${personId}/membership`), {
    successMessage: t('participants.season.removed'),
  });
}
