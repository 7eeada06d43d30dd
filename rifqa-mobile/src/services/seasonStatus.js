import { usePermission, usePerson } from './accountStore';

/** Returns false with no season, in a closed season, and while an admin reads another season. */
export function useIsSeasonWritable() {
  return usePerson()?.seasonStatus === 'active';
}

/** Like usePermission, for an action that changes the season's records. */
export function useWritePermission(permission) {
  const isSeasonWritable = useIsSeasonWritable();
  return usePermission(permission) && isSeasonWritable;
}
