import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Tag } from '../../../components/display/Tag';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../services/formatters';

const STATUS_TONES = {
  present: 'success',
  excused: 'info',
  absent: 'danger',
  pending: 'coin',
  approved: 'success',
  rejected: 'danger',
};

/** A student's attendance at one activity, or their excuse for it. */
export function ActivityRecordRow({ record }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { title, startsAt, status, reason } = record;
  return (
    <ListRow
      title={title}
      subtitle={formatDateTime(startsAt)}
      trailing={<Tag tone={STATUS_TONES[status]} label={t(`studentProfile.statuses.${status}`)} />}
    >
      {reason ? <AppText variant="caption">{reason}</AppText> : null}
    </ListRow>
  );
}
