import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCalendarDays, DEFAULT_TIMEZONE, getDayInZone } from 'rifqa-core';
import { seasonSchema } from 'rifqa-core/Seasons';
import { DayField, TextField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/schemaForm';
import { RecordLoader } from '../../../components/layout/RecordLoader';
import { LocationFields } from '../components/LocationFields';
import { useSaveSeason, useSeasons } from '../seasons.hooks';

const DEFAULT_SEASON_DAYS = 56;

function buildNewSeason() {
  const today = getDayInZone(Date.now(), DEFAULT_TIMEZONE);
  return {
    name: '',
    city: '',
    lat: '',
    lng: '',
    timezone: DEFAULT_TIMEZONE,
    startDate: today,
    endDate: addCalendarDays(today, DEFAULT_SEASON_DAYS),
    salaryCoins: '50',
    salaryEveryDays: '7',
    customsRatePct: '5',
  };
}

function SeasonForm({ season }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveSeason = useSaveSeason(season?.id);
  // The server owns nextSalaryAt: sending back a stale value would pay that salary again.
  const [defaultValues] = useState(() =>
    season ? { ...season, nextSalaryAt: null } : buildNewSeason(),
  );
  const form = useSchemaForm({
    schema: seasonSchema,
    defaultValues,
    async onSubmit(body) {
      const savedSeason = await saveSeason.mutateAsync(body);
      if (season) navigation.goBack();
      else navigation.replace('Season', { seasonId: savedSeason.id });
    },
  });

  return (
    <FormScreen form={form} title={t(season ? 'seasons.edit' : 'seasons.add')}>
      <TextField form={form} name="name" label={t('seasons.name')} />
      <LocationFields form={form} />
      <DayField form={form} name="startDate" label={t('seasons.startDate')} />
      <DayField form={form} name="endDate" label={t('seasons.endDate')} />
      <View className="flex-row gap-3">
        <TextField
          form={form}
          name="salaryCoins"
          kind="integer"
          label={t('seasons.salaryCoins')}
          className="flex-1"
        />
        <TextField
          form={form}
          name="salaryEveryDays"
          kind="integer"
          label={t('seasons.salaryEveryDays')}
          className="flex-1"
        />
      </View>
      <TextField
        form={form}
        name="customsRatePct"
        kind="decimal"
        label={t('seasons.customsRate')}
        hint={t('seasons.customsHint')}
      />
    </FormScreen>
  );
}

export function SeasonFormScreen({ route }) {
  const { t } = useTranslation();
  const seasonsQuery = useSeasons();
  return (
    <RecordLoader title={t('seasons.edit')} query={seasonsQuery} id={route.params?.seasonId}>
      {(season) => <SeasonForm season={season} />}
    </RecordLoader>
  );
}
