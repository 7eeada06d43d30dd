import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../services/formatters';

export function DatedActivityRow({ activity, ...rowProps }) {
  const { formatDateTime } = useFormatters();
  const badgeProps =
    activity.type === 'trip' ? { icon: 'bus', tone: 'info' } : { icon: 'sparkles' };
  return (
    <ListRow
      title={activity.title}
      subtitle={formatDateTime(activity.startsAt)}
      leading={<IconBadge {...badgeProps} />}
      {...rowProps}
    />
  );
}
