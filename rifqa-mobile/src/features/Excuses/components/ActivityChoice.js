import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Button } from '../../../components/forms/Button';
import { useFormatStart } from '../../Schedule/schedule.hooks';

const INITIAL_COUNT = 4;
const COUNT_STEP = 10;

function ActivityOption({ activity, isSelected, onPress }) {
  const formatStart = useFormatStart();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-field border px-4 py-2 active:opacity-70 ${isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-card'}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        tone={isSelected ? 'primary' : 'muted'}
      />
      <View className="flex-1">
        <AppText variant="strong">{activity.title}</AppText>
        <AppText variant="caption" tone="muted">
          {formatStart(activity.startsAt)}
        </AppText>
      </View>
    </Pressable>
  );
}

/** Shows the first few `activities` and the selected one, with a button that reveals more. */
export function ActivityChoice({ label, activities, value, onChange }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const visibleActivities = activities.filter(
    (activity, index) => index < visibleCount || activity.id === value,
  );
  return (
    <>
      <View role="radiogroup" aria-label={label} className="gap-2">
        {visibleActivities.map((activity) => (
          <ActivityOption
            key={activity.id}
            activity={activity}
            isSelected={activity.id === value}
            onPress={() => onChange(activity.id)}
          />
        ))}
      </View>
      {visibleActivities.length < activities.length ? (
        <Button
          isCompact
          variant="plain"
          icon="chevron-down"
          label={t('excuses.showLater')}
          onPress={() => setVisibleCount(visibleCount + COUNT_STEP)}
        />
      ) : null}
    </>
  );
}
