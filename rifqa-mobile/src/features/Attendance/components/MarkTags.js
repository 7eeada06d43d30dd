import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/display/Tag';
import { useFormatters } from '../../../services/formatters';

/** The tags of one roll `mark`, for a wrapping row. */
export function MarkTags({ mark }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (mark.status === 'excused') {
    return <Tag tone="info" icon="document-text" label={t('attendance.statuses.excused')} />;
  }
  const time = formatTime(mark.at);
  return (
    <>
      {mark.isPending ? (
        <Tag tone="coin" icon="cloud-upload" label={t('attendance.pendingAt', { time })} />
      ) : (
        <Tag tone="success" icon="checkmark" label={t('attendance.presentAt', { time })} />
      )}
      {mark.isFlagged ? <Tag tone="muted" icon="flag" label={t('attendance.flagged')} /> : null}
    </>
  );
}
