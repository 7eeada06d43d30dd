import { useTranslation } from 'react-i18next';
import { PERSON_ROLES } from 'rifqa-core/Participants';
import { useTeams } from '../Teams/teams.hooks';

export function useRoleOptions() {
  const { t } = useTranslation();
  return PERSON_ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }));
}

export function useTeamOptions() {
  const teams = useTeams().data?.items ?? [];
  return teams.map((team) => ({ value: team.id, label: team.name, dotColor: team.color }));
}
