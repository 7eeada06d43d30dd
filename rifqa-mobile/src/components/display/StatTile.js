import { Card } from '../layout/Card';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

const LONG_VALUE_LENGTH = 8;

export function StatTile({ label, value, icon, tone = 'primary', onPress }) {
  return (
    <Card onPress={onPress} className="grow">
      {icon ? <IconBadge icon={icon} tone={tone} size={36} /> : null}
      <AppText
        variant={String(value).length > LONG_VALUE_LENGTH ? 'strong' : 'title'}
        className="mt-1.5"
      >
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </Card>
  );
}
