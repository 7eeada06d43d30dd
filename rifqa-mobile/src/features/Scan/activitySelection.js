import { useMemo, useState } from 'react';
import { HOUR_MS, MINUTE_MS } from 'rifqa-core';
import { findCurrentActivity } from 'rifqa-core/Attendance';
import { useNow } from '../../services/time.hooks';
import { useSchedule } from '../Schedule/schedule.hooks';
import { useServerClock } from './roster.hooks';

/**
 * Returns `{ activity, now, selectActivity }`. `activity` is the current one until the user selects
 * another. A selection lapses when its activity ends (after an hour at least), so that a screen
 * left open never marks yesterday's activity.
 */
export function useActivitySelection() {
  const activities = useSchedule().data?.items;
  const toServerTime = useServerClock();
  const now = toServerTime(useNow(MINUTE_MS / 4));
  const [selection, setSelection] = useState(null);
  const selectedId = selection && now < selection.expiresAt ? selection.id : null;

  const activity = useMemo(() => {
    if (!activities) return null;
    const selected = activities.find(
      ({ id, status }) => id === selectedId && status === 'scheduled',
    );
    return selected ?? findCurrentActivity(activities, now);
  }, [activities, selectedId, now]);

  function selectActivity({ id, endsAt }) {
    setSelection({ id, expiresAt: Math.max(Date.parse(endsAt), now + HOUR_MS) });
  }

  return { activity, now, selectActivity };
}
