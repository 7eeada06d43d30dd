import { useTranslation } from 'react-i18next';
import { QueryView } from '../feedback/QueryView';
import { StateMessage } from '../feedback/StateMessage';
import { Screen } from './Screen';

/**
 * Renders `children(record)` for a detail or form screen, or else a loading or not-found screen.
 * `query` returns the record with `id`, or a list that holds it. Without `id` (a new record),
 * `children` gets undefined.
 */
export function RecordLoader({ title, query, id, children }) {
  const { t } = useTranslation();
  if (!id) return children(undefined);
  const record =
    query.data?.id === id ? query.data : query.data?.items?.find((item) => item.id === id);
  if (record) return children(record);
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => <StateMessage icon="search-outline" tone="muted" title={t('refusals.NOT_FOUND')} />}
      </QueryView>
    </Screen>
  );
}
