import { useEffect } from 'react';
import { updateAccount, usePerson } from '../../../services/accountStore';
import { useApiQuery } from '../../../services/api.hooks';
import { useIsCurrentSeason } from '../../Seasons/seasons.hooks';

const POLL_INTERVAL_MS = 30_000;
const HELD_POLL_INTERVAL_MS = 3000;

/** Keeps the stored profile (role, permissions, team, season, hold) equal to the server's. */
export function ProfileSync() {
  const { isHeld } = usePerson();
  const isCurrentSeason = useIsCurrentSeason();
  const { data: person } = useApiQuery('/me', {
    enabled: isCurrentSeason,
    refetchInterval: isHeld ? HELD_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    meta: { persist: false },
  });
  useEffect(() => {
    if (person) updateAccount(person);
  }, [person]);
  return null;
}
