import { useEffect } from 'react';
import { updateAccount, useAccountStore } from '../../../services/accountStore';
import { useApiQuery } from '../../../services/api.hooks';

/** Keeps the stored profile (role, permissions, team, season) equal to the server's. */
export function ProfileSync() {
  const isCurrentSeason = useAccountStore((state) => state.viewedSeason === null);
  const { data: person } = useApiQuery('/me', {
    enabled: isCurrentSeason,
    meta: { persist: false },
  });
  useEffect(() => {
    if (person) updateAccount(person);
  }, [person]);
  return null;
}
