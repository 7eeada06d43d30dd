import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/fields';
import { useTeams } from '../teams.hooks';

export function TeamField(fieldProps) {
  const { t } = useTranslation();
  const teams = useTeams().data?.items;
  const options = (teams ?? []).map((team) => ({
    value: team.id,
    label: team.name,
    dotColor: team.color,
  }));
  return (
    <ChoiceField
      options={options}
      hint={teams?.length === 0 ? t('teams.emptyTitle') : null}
      {...fieldProps}
    />
  );
}
