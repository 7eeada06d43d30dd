import { useIsFocused } from '@react-navigation/native';
import { QR_TOKEN_TTL_MS } from 'rifqa-core/Card';
import { usePerson } from '../../services/accountStore';
import { useApiQuery } from '../../services/api.hooks';
import { REQUEST_TIMEOUT_MS } from '../../services/apiClient';

/** Reads `{ token, expiresAt }`, and replaces it before it expires while the screen is focused. */
export function useQrToken() {
  const isFocused = useIsFocused();
  const hasSeason = usePerson().seasonId !== null;
  return useApiQuery('/qr-token', {
    // Under another screen it still fetches a first token, for use offline.
    enabled: (query) => hasSeason && (isFocused || query.state.data === undefined),
    staleTime: 0,
    refetchInterval: QR_TOKEN_TTL_MS - REQUEST_TIMEOUT_MS,
    meta: { isPinned: true, refetchAfterWrite: false },
  });
}
