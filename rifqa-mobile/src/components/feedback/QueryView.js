import { useTranslation } from 'react-i18next';
import { translateError } from '../../services/i18n';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

/** Renders `children(data)`, cached data included, or else the loading, offline or error state. */
export function QueryView({ query, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        tone="muted"
        title={t('states.notCachedTitle')}
        message={t('states.notCachedMessage')}
      />
    );
  }
  if (!query.isError) return <Skeleton />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.loadFailedTitle')}
      message={translateError(query.error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}
