import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';
import { DELIVERY_POLL_INTERVAL_MS } from '../CardDistribution/cardDistribution.hooks';

const hasQueuedDelivery = (guest) =>
  Object.values(guest?.deliveryStatuses ?? {}).includes('queued');

export function useGuestCodes() {
  return useApiList('/guest-codes');
}

/** The response holds the code, so it is never stored on the device. */
export function useGuestCode(guestId) {
  return useApiQuery(`/guest-codes/${guestId}`, {
    meta: { persist: false },
    refetchInterval: (query) => hasQueuedDelivery(query.state.data) && DELIVERY_POLL_INTERVAL_MS,
  });
}

export function useCreateGuestCode() {
  return useApiMutation((api, body) => api.post('/guest-codes', body));
}

export function useSendGuestCode(guestId) {
  return useApiMutation((api, body) => api.post(`/guest-codes/${guestId}/deliveries`, body));
}

export function useRevokeGuestCode(guestId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/guest-codes/${guestId}`), {
    successMessage: t('guests.revoked'),
  });
}
