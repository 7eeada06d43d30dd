import { keepPreviousData } from '@tanstack/react-query';
import { useApiList } from '../../services/api.hooks';
import { useDebouncedValue } from '../../services/time.hooks';

/** Lists people by `{ search?, role?, teamId?, status? }`. Search results are not persisted. */
export function usePeople({ search = '', ...filters } = {}) {
  const searchText = useDebouncedValue(search.trim());
  return useApiList('/people', {
    params: { ...filters, search: searchText || undefined },
    placeholderData: keepPreviousData,
    meta: { persist: searchText === '' },
  });
}
