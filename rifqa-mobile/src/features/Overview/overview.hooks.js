import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from 'rifqa-core';
import { useApiQuery } from '../../services/api.hooks';

export function useOverview() {
  return useApiQuery('/overview', { enabled: useIsFocused(), refetchInterval: MINUTE_MS });
}
