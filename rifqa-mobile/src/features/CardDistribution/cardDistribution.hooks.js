// An audience is `{ teamId }`, `{ personIds }`, or `{}` for everyone.
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../services/accountStore';
import { useApiMutation, useApiQuery } from '../../services/api.hooks';
import { printDocument, shareDocumentAsPdf } from '../../services/printDocument';
import { useSeason } from '../Seasons/seasons.hooks';
import { buildCardDocument } from './cardDocument';

export const DELIVERY_POLL_INTERVAL_MS = 1500;
const BULK_REQUEST_CONFIG = { timeout: 30_000 };

export function useDeliveryProgress({ teamId, personIds }, channel) {
  return useApiQuery('/code-deliveries', {
    params: { channel, teamId, personIds: personIds?.join(',') },
    refetchInterval: (query) => query.state.data?.counts.queued > 0 && DELIVERY_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}

/** The mutation takes the channel. */
export function useSendCode(personId) {
  const { language } = useTranslation().i18n;
  return useApiMutation((api, channel) =>
    api.post(`/people/${personId}/code-deliveries`, { channel, language }),
  );
}

/** The mutation takes `{ channel, includesSent }`. */
export function useSendCodes(audience) {
  const { language } = useTranslation().i18n;
  return useApiMutation((api, options) =>
    api.post('/code-deliveries', { ...audience, ...options, language }, BULK_REQUEST_CONFIG),
  );
}

/** The mutation takes an audience with `kind` ('cards' or 'slips') and an optional `cursor`. */
export function usePrintCards({ isPdf = false } = {}) {
  const { t, i18n } = useTranslation();
  const { associationName } = usePerson();
  const seasonName = useSeason().data?.name;
  return useApiMutation(async (api, request) => {
    const { items, appUrl } = await api.post('/card-prints', request, BULK_REQUEST_CONFIG);
    const context = { t, language: i18n.language, associationName, seasonName, appUrl };
    const document = await buildCardDocument(request.kind, items, context);
    await (isPdf ? shareDocumentAsPdf(document) : printDocument(document));
  });
}
