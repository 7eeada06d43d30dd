import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TEAM_COLORS, teamSchema } from 'rifqa-core/Teams';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { ChoiceField, TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useDeleteTeam, useSaveTeam, useTeams } from '../teams.hooks';

function TeamForm({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTeam = useSaveTeam(team?.id);
  const deleteTeam = useDeleteTeam(team?.id);
  const form = useSchemaForm({
    schema: teamSchema,
    defaultValues: { name: team?.name ?? '', color: team?.color ?? TEAM_COLORS.teal },
    async onSubmit(body) {
      await saveTeam.mutateAsync(body);
      navigation.goBack();
    },
  });
  const colorOptions = Object.entries(TEAM_COLORS).map(([name, color]) => ({
    value: color,
    dotColor: color,
    label: t(`teams.colors.${name}`),
  }));

  return (
    <FormScreen form={form} title={t(team ? 'teams.edit' : 'teams.add')}>
      <TextField form={form} name="name" label={t('teams.name')} />
      <ChoiceField form={form} name="color" label={t('teams.color')} options={colorOptions} />
      {team ? (
        <DeleteButton
          label={t('teams.delete')}
          title={t('teams.deleteTitle', { name: team.name })}
          message={t('teams.deleteMessage')}
          mutation={deleteTeam}
        />
      ) : null}
    </FormScreen>
  );
}

export function TeamFormScreen({ route }) {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  return (
    <RecordLoader title={t('teams.edit')} query={teamsQuery} id={route.params?.teamId}>
      {(team) => <TeamForm team={team} />}
    </RecordLoader>
  );
}
