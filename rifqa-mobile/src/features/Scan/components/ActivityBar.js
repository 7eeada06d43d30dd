import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { IconBadge } from '../../../components/display/IconBadge';
import { ListRow } from '../../../components/layout/ListRow';
import { DatedActivityRow } from '../../Attendance/components/DatedActivityRow';

function RunningCount({ activityId, roll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const present = roll.present.length;
  const total = present + roll.excused.length + roll.absent.length;
  return (
    <Pressable
      role="button"
      aria-label={t('scan.activity.openRoll', { present, total })}
      onPress={() => navigation.navigate('Roll', { activityId })}
      className="min-w-16 rounded-field bg-primary-soft px-3 py-0.5 active:opacity-70"
    >
      <AppText variant="heading" tone="primary" align="center">
        {present}
      </AppText>
      <AppText variant="tag" tone="primary" align="center">
        {t('scan.activity.ofTotal', { total })}
      </AppText>
    </Pressable>
  );
}

/** The activity being marked, with a running count that opens its roll. */
export function ActivityBar({ activity, roll, onPress }) {
  const { t } = useTranslation();
  const chevron = <Icon name="chevron-down" tone="muted" size={18} />;
  if (!activity) {
    return (
      <ListRow
        title={t('scan.activity.choose')}
        subtitle={t('scan.activity.chooseHint')}
        leading={<IconBadge icon="calendar" tone="muted" />}
        trailing={chevron}
        onPress={onPress}
      />
    );
  }
  return (
    <DatedActivityRow
      activity={activity}
      leading={null}
      trailing={chevron}
      action={<RunningCount activityId={activity.id} roll={roll} />}
      onPress={onPress}
    />
  );
}
