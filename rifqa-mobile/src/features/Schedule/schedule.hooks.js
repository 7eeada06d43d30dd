import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';
import { useFormatters } from '../../services/formatters';

/** `data.items` holds the season's activities by start time, cancelled ones included. */
export function useSchedule(options) {
  return useApiQuery('/schedule', options);
}

/** Creates an activity when `activityId` is undefined. */
export function useSaveActivity(activityId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, body) =>
      activityId ? api.patch(`/activities/${activityId}`, body) : api.post('/activities', body),
    { successMessage: t('common.saved') },
  );
}

/** In this and the next two hooks, `scope` is `{ includeFollowing }`. */
export function useCancelActivity(activityId, scope) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.post(`/activities/${activityId}/cancel`, scope), {
    successMessage: t('schedule.cancelledToast'),
  });
}

export function useRestoreActivity(activityId, scope) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.post(`/activities/${activityId}/restore`, scope), {
    successMessage: t('schedule.restoredToast'),
  });
}

export function useDeleteActivity(activityId, scope) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/activities/${activityId}`, { params: scope }), {
    successMessage: t('common.deleted'),
  });
}

/** Returns a function that formats an activity's start with its weekday. */
export function useFormatStart() {
  const { formatDay, formatTime, getDay } = useFormatters();
  return (startsAt) => `${formatDay(getDay(startsAt), 'EEEE d MMMM')} · ${formatTime(startsAt)}`;
}
