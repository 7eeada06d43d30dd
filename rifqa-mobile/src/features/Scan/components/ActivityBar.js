import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../services/formatters';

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
      className="me-2 min-w-16 rounded-field bg-primary-soft px-3 py-0.5 active:opacity-70"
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

/**
 * The activity being marked, with a running count that opens its roll. Its height does not depend
 * on the title, so the camera and the gate result stay above the tab bar.
 */
export function ActivityBar({ activity, roll, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card isPadded={false} className="flex-row items-center">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-16 flex-1 flex-row items-center gap-2 py-2 pe-3 ps-4 active:opacity-70"
      >
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={1}>
            {activity ? activity.title : t('scan.activity.choose')}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {activity ? formatDateTime(activity.startsAt) : t('scan.activity.chooseHint')}
          </AppText>
        </View>
        <Icon name="chevron-down" tone="muted" size={18} />
      </Pressable>
      {activity ? <RunningCount activityId={activity.id} roll={roll} /> : null}
    </Card>
  );
}
