import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInstantInZone, getTimeInZone } from 'rifqa-core';
import { dayField } from 'rifqa-core/fields';
import { matchSchema } from 'rifqa-core/League';
import { DeleteButton } from '../../../components/forms/DeleteButton';
import { DayField, TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { Card } from '../../../components/layout/Card';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { useFormatters } from '../../../services/formatters';
import { TeamField } from '../../Teams/components/TeamField';
import { useDeleteMatch, useLeague, useSaveMatch } from '../league.hooks';

const matchFormSchema = matchSchema.safeExtend({ day: dayField() });
const EMPTY_MATCH = { homeTeamId: '', awayTeamId: '', homeScore: '', awayScore: '' };

function MatchForm({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDay, timezone } = useFormatters();
  const [initialPlayedAt] = useState(() => match?.playedAt ?? Date.now());
  const saveMatch = useSaveMatch(match?.id);
  const deleteMatch = useDeleteMatch(match?.id);
  const form = useSchemaForm({
    schema: matchFormSchema,
    defaultValues: { ...EMPTY_MATCH, ...match, day: getDay(initialPlayedAt) },
    async onSubmit({ day, ...fields }) {
      const playedAt = getInstantInZone(day, getTimeInZone(initialPlayedAt, timezone), timezone);
      await saveMatch.mutateAsync({ ...fields, playedAt });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t(match ? 'league.edit' : 'league.add')}>
      {['home', 'away'].map((side) => (
        <Card key={side} className="gap-4">
          <TeamField form={form} name={`${side}TeamId`} label={t(`league.${side}Team`)} />
          <TextField
            form={form}
            name={`${side}Score`}
            kind="integer"
            label={t(`league.${side}Score`)}
          />
        </Card>
      ))}
      <DayField form={form} name="day" label={t('league.day')} />
      {match ? (
        <DeleteButton
          label={t('league.delete')}
          title={t('league.deleteTitle')}
          message={t('league.deleteMessage')}
          mutation={deleteMatch}
        />
      ) : null}
    </FormScreen>
  );
}

export function MatchFormScreen({ route }) {
  const { t } = useTranslation();
  const leagueQuery = useLeague();
  return (
    <RecordLoader title={t('league.edit')} query={leagueQuery} id={route.params?.matchId}>
      {(match) => <MatchForm match={match} />}
    </RecordLoader>
  );
}
