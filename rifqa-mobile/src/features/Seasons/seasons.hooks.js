import { usePerson } from '../../services/accountStore';
import { useApiQuery } from '../../services/api.hooks';

/** Reads the caller's season. The query is disabled before the association's first season. */
export function useSeason() {
  return useApiQuery('/season', { enabled: usePerson().seasonId !== null });
}
