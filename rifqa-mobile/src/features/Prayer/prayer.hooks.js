import { useEffect, useMemo, useState } from 'react';
import { getDayInZone, listUpcomingPrayers, MINUTE_MS, prayerTimesOn } from 'rifqa-core';

const POLL_INTERVAL_MS = 1000;

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** Returns the start of the current minute. Unlike useNow, it changes on the minute boundary. */
function useCurrentMinute() {
  const [minute, setMinute] = useState(getCurrentMinute);
  useEffect(() => {
    const timer = setInterval(() => setMinute(getCurrentMinute()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return minute;
}

/** Returns `today` at `location`, its `times`, and the `next` prayer as `{ prayer, day, date }`. */
export function usePrayerDay({ lat, lng, timezone }) {
  const minute = useCurrentMinute();
  return useMemo(() => {
    const location = { lat, lng, timezone };
    const today = getDayInZone(minute, timezone);
    const [next] = listUpcomingPrayers(location, minute, 1);
    return { today, times: prayerTimesOn(location, today), next };
  }, [lat, lng, timezone, minute]);
}
