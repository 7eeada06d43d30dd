import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listNearestActivities } from 'rifqa-core/Attendance';
import { Icon } from '../../../components/display/Icon';
import { QueryView } from '../../../components/feedback/QueryView';
import { Sheet } from '../../../components/layout/Sheet';
import { DatedActivityRow } from '../../Attendance/components/DatedActivityRow';
import { NoActivitiesMessage } from '../../Attendance/components/NoActivitiesMessage';
import { useSchedule } from '../../Schedule/schedule.hooks';

const MAX_LISTED_ACTIVITIES = 8;

export function ActivityPickerSheet({ selectedId, now, onSelect, onClose }) {
  const { t } = useTranslation();

  function renderActivities({ items }) {
    const activities = listNearestActivities(items, now).slice(0, MAX_LISTED_ACTIVITIES);
    if (activities.length === 0) return <NoActivitiesMessage />;
    return (
      <View className="gap-2.5">
        {activities.map((activity) => (
          <DatedActivityRow
            key={activity.id}
            activity={activity}
            trailing={
              <Icon
                name={activity.id === selectedId ? 'checkmark-circle' : 'ellipse-outline'}
                tone={activity.id === selectedId ? 'primary' : 'muted'}
              />
            }
            onPress={() => onSelect(activity)}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet title={t('scan.activity.choose')} onClose={onClose}>
      <QueryView query={useSchedule()}>{renderActivities}</QueryView>
    </Sheet>
  );
}
