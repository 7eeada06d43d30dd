import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getActivityPhase } from 'rifqa-core/Schedule';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Tag } from '../../../components/display/Tag';
import { ListRow } from '../../../components/layout/ListRow';
import { useTheme } from '../../../components/layout/ThemedRoot';
import { useFormatters } from '../../../services/formatters';

const TYPE_STYLES = {
  activity: { icon: 'sparkles', tone: 'primary' },
  trip: { icon: 'bus', tone: 'info' },
};
const PHASE_STYLES = {
  inProgress: { icon: 'radio-button-on', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  ended: { icon: 'checkmark', tone: 'muted' },
};

function DetailLine({ icon, text, variant = 'caption', tone = 'muted' }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} tone="muted" size={15} />
      <AppText variant={variant} tone={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

function ActivityTags({ activity: { type, startPrayer, startOffsetMinutes }, phase }) {
  const { t } = useTranslation();
  return (
    <View className="mt-2 flex-row flex-wrap gap-1.5">
      {phase === 'upcoming' ? null : (
        <Tag {...PHASE_STYLES[phase]} label={t(`schedule.phases.${phase}`)} />
      )}
      <Tag {...TYPE_STYLES[type]} label={t(`schedule.types.${type}`)} />
      {startPrayer ? (
        <Tag
          tone="muted"
          label={t('schedule.afterPrayer', {
            count: startOffsetMinutes,
            prayer: t(`prayer.names.${startPrayer}`),
          })}
        />
      ) : null}
    </View>
  );
}

/** `rowProps` are ListRow's `onPress` and `action`. */
export function ActivityRow({ activity, now, ...rowProps }) {
  const { colors } = useTheme();
  const { formatTime, formatDateTime, getDay } = useFormatters();
  const { title, type, place, startsAt, endsAt } = activity;
  const phase = getActivityPhase(activity, now);
  const isOver = phase === 'cancelled' || phase === 'ended';
  const formatInstant = getDay(startsAt) === getDay(endsAt) ? formatTime : formatDateTime;
  const backgroundColor = colors[isOver ? 'border' : TYPE_STYLES[type].tone];

  return (
    <ListRow
      title={title}
      leading={<View className="w-1 self-stretch rounded-full" style={{ backgroundColor }} />}
      {...rowProps}
    >
      <DetailLine
        icon="time-outline"
        variant="label"
        tone={isOver ? 'muted' : TYPE_STYLES[type].tone}
        text={`${formatInstant(startsAt)} – ${formatInstant(endsAt)}`}
      />
      <DetailLine icon="location-outline" text={place} />
      <ActivityTags activity={activity} phase={phase} />
    </ListRow>
  );
}
