import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useIsOnline } from '../../../services/connectivity';
import { useFormatters } from '../../../services/formatters';

/** Warns that a roll may lack the marks of other phones, because `marksQuery` cannot refresh. */
export function MissingMarksBanner({ marksQuery }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (useIsOnline() && !marksQuery.isError) return null;
  const message = marksQuery.data
    ? t('attendance.marksAsOf', { time: formatDateTime(marksQuery.data.requestedAt) })
    : t('attendance.localMarksOnly');
  return <Banner tone="coin" icon="cloud-offline" message={message} />;
}
