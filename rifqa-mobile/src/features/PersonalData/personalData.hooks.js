import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../services/api.hooks';
import { exportFile } from '../../services/fileExport';

export function useExportPersonalData(person) {
  return useApiMutation(async (api) =>
    exportFile({
      bytes: await api.download(`/people/${person.id}/data`),
      fileName: `${person.displayName}.json`,
      mimeType: 'application/json',
    }),
  );
}

export function useErasePerson(personId, onErased) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mentionsPerson = (query) => JSON.stringify(query.state.data ?? null).includes(personId);
  return useApiMutation((api) => api.delete(`/people/${personId}`), {
    successMessage: t('personalData.erased'),
    // These cached reads would not be replaced by a refetch, and would keep the data on this device.
    onSuccess() {
      queryClient.removeQueries({ queryKey: [`/people/${personId}`] });
      queryClient.removeQueries({ type: 'inactive', predicate: mentionsPerson });
      onErased();
    },
  });
}
