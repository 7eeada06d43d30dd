import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api.hooks';

export function useTeams() {
  return useApiQuery('/teams');
}

/** Creates a team when `teamId` is undefined. */
export function useSaveTeam(teamId) {
  const { t } = useTranslation();
  return useApiMutation(
    (api, body) => (teamId ? api.patch(`/teams/${teamId}`, body) : api.post('/teams', body)),
    {
      successMessage: t('common.saved'),
    },
  );
}

export function useDeleteTeam(teamId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.delete(`/teams/${teamId}`), {
    successMessage: t('common.deleted'),
  });
}

export function usePointEntries() {
  return useApiList('/team-points');
}

export function useUndoTeamPoints(entryId) {
  const { t } = useTranslation();
  return useApiMutation((api) => api.post(`/team-points/${entryId}/undo`), {
    successMessage: t('teams.pointsUndone'),
  });
}
