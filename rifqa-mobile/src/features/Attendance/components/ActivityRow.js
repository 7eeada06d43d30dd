import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../services/formatters';

export function ActivityRow({ activity, ...rowProps }) {
  const { formatDateTime } = useFormatters();
  const badgeProps =
    activity.type === 'trip' ? { icon: 'bus', tone: 'coin' } : { icon: 'calendar' };
  return (
    <ListRow
      title={activity.title}
      subtitle={formatDateTime(activity.startsAt)}
      leading={<IconBadge {...badgeProps} />}
      {...rowProps}
    />
  );
}
