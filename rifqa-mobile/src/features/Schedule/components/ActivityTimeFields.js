import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRAYERS } from 'rifqa-core';
import {
  ChoiceField,
  DayField,
  SwitchField,
  TextField,
  TimeField,
} from '../../../components/forms/fields';

const START_MODES = ['clock', 'prayer'];

function ClockFields({ form }) {
  const { t } = useTranslation();
  const hasEndDay = useStore(form.store, (state) => state.values.hasEndDay);
  return (
    <>
      <View className="flex-row gap-3">
        <TimeField
          form={form}
          name="startTime"
          label={t('schedule.startTime')}
          className="flex-1"
        />
        <TimeField form={form} name="endTime" label={t('schedule.endTime')} className="flex-1" />
      </View>
      <SwitchField form={form} name="hasEndDay" label={t('schedule.hasEndDay')} />
      {hasEndDay ? <DayField form={form} name="endDay" label={t('schedule.endDay')} /> : null}
    </>
  );
}

function PrayerFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        form={form}
        name="startPrayer"
        label={t('schedule.startPrayer')}
        options={PRAYERS.map((value) => ({ value, label: t(`prayer.names.${value}`) }))}
      />
      <View className="flex-row gap-3">
        <TextField
          form={form}
          name="startOffsetMinutes"
          kind="integer"
          label={t('schedule.startOffset')}
          className="flex-1"
        />
        <TextField
          form={form}
          name="durationMinutes"
          kind="integer"
          label={t('schedule.duration')}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function ActivityTimeFields({ form }) {
  const { t } = useTranslation();
  const startMode = useStore(form.store, (state) => state.values.startMode);
  return (
    <>
      <DayField form={form} name="day" label={t('schedule.day')} />
      <ChoiceField
        form={form}
        name="startMode"
        label={t('schedule.startMode')}
        options={START_MODES.map((value) => ({ value, label: t(`schedule.startModes.${value}`) }))}
      />
      {startMode === 'prayer' ? <PrayerFields form={form} /> : <ClockFields form={form} />}
    </>
  );
}
