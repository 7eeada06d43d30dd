import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';

/** A mutation that stays pending until `queryPath` is refetched, so its switch never flips back. */
function useSwitchMutation(queryPath, sendRequest) {
  const queryClient = useQueryClient();
  return useApiMutation(sendRequest, {
    onSuccess: () =>
      queryClient.refetchQueries({ queryKey: [queryPath] }, { cancelRefetch: false }),
  });
}

export function useStaffPermissions() {
  return useApiQuery('/permissions');
}

/** The mutation takes true to grant `ability`, and false to withdraw it. */
export function useSetAbility(personId, ability) {
  return useSwitchMutation('/permissions', (api, isGranted) =>
    api.patch(`/people/${personId}/permissions`, { abilities: { [ability]: isGranted } }),
  );
}

export function usePhonePolicy() {
  return useApiQuery('/phone-policy');
}

export function useSetPhonePolicy() {
  return useSwitchMutation('/phone-policy', (api, requiresPhoneApproval) =>
    api.put('/phone-policy', { requiresPhoneApproval }),
  );
}
