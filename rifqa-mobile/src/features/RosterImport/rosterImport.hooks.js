// A source is `{ file }` or `{ text }`. Options are `{ sheetIndex, headingLine, columns, skippedLines }`.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi, useApiMutation } from '../../services/api.hooks';

const PASTED_TEXT_TIMEOUT_MS = 60_000;

function sendRoster(api, source, options, params) {
  const fields = {
    ...source,
    ...options,
    columns: options.columns?.join(','),
    skippedLines: options.skippedLines?.join(','),
  };
  return source.file
    ? api.upload('/people/import', fields, { params })
    : api.post('/people/import', fields, { params, timeout: PASTED_TEXT_TIMEOUT_MS });
}

/** A refusal that matching the columns can resolve is returned as `{ layout, rows: [], refusal }`. */
export function useRosterPreview(source, options) {
  const api = useApi();

  async function fetchPreview() {
    try {
      return await sendRoster(api, source, options, { preview: true });
    } catch (error) {
      if (!error.details?.layout) throw error;
      return { layout: error.details.layout, rows: [], refusal: error };
    }
  }

  return useQuery({
    queryKey: ['rosterPreview', source.file?.uri ?? source.text, options],
    queryFn: fetchPreview,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false, refetchAfterWrite: false },
  });
}

export function useImportRoster(source, onSuccess) {
  return useApiMutation((api, options) => sendRoster(api, source, options), { onSuccess });
}
