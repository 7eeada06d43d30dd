import { useStore } from '@tanstack/react-form';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { validateInput } from 'rifqa-core';
import { createActivityTimesSchema, listRepeatDays } from 'rifqa-core/Schedule';
import { Banner } from '../../../components/feedback/Banner';
import { useFormatters } from '../../../services/formatters';

/** Shows the times and the number of activities that saving `form` would produce. */
export function ActivityTimesPreview({ form, season }) {
  const { t } = useTranslation();
  const { formatDay, formatTime, getDay } = useFormatters();
  const schema = useMemo(() => createActivityTimesSchema(season), [season]);
  const values = useStore(form.store, (state) => state.values);
  const { data: times } = validateInput(schema, values);
  if (!times) return null;

  const day = getDay(times.startsAt);
  const notes = [
    times.repeat &&
      t('schedule.repeatCount', { count: 1 + listRepeatDays(day, times.repeat).length }),
    times.repeat && times.startPrayer && t('schedule.followsPrayer'),
    (day < season.startDate || day > season.endDate) && t('schedule.outsideSeason'),
  ];
  return (
    <Banner
      tone="primary"
      icon="time"
      title={t('schedule.timesPreview', {
        day: formatDay(day, 'EEEE d MMMM'),
        start: formatTime(times.startsAt),
        end: formatTime(times.endsAt),
      })}
      message={notes.filter(Boolean).join(' ')}
    />
  );
}
