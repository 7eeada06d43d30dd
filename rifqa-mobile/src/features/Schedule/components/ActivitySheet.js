import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasPermission, MINUTE_MS } from 'rifqa-core';
import { findExcuseRefusal } from 'rifqa-core/Excuses';
import { Button } from '../../../components/forms/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { usePerson } from '../../../services/accountStore';
import { useFormatters } from '../../../services/formatters';
import { useIsSeasonWritable } from '../../../services/seasonStatus';
import { useNow } from '../../../services/time.hooks';
import { ActivityRow } from './ActivityRow';
import { DayHeading } from './DayHeading';

const LINKS = [
  {
    screenName: 'ExcuseForm',
    permission: 'student',
    icon: 'hand-left-outline',
    labelKey: 'excuses.add',
    isAvailable: ({ activity, now, isSeasonWritable }) =>
      isSeasonWritable && findExcuseRefusal(activity, now) === null,
  },
  {
    screenName: 'Roll',
    permission: 'takeAttendance',
    icon: 'checkbox-outline',
    labelKey: 'schedule.openRoll',
    isAvailable: ({ activity }) => activity.status === 'scheduled',
  },
  {
    screenName: 'ActivityForm',
    permission: 'manageSchedule',
    icon: 'create-outline',
    labelKey: 'schedule.edit',
    isAvailable: ({ isSeasonWritable }) => isSeasonWritable,
  },
];

/** An activity's details, with links to what the person can do about it. */
export function ActivitySheet({ activity, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = usePerson();
  const isSeasonWritable = useIsSeasonWritable();
  const { getDay } = useFormatters();
  const now = useNow(MINUTE_MS);
  const links = LINKS.filter(
    (link) =>
      hasPermission(person, link.permission) &&
      link.isAvailable({ activity, now, isSeasonWritable }),
  );

  function openScreen(screenName) {
    onClose();
    navigation.navigate(screenName, { activityId: activity.id });
  }

  return (
    <Sheet title={t('schedule.details')} onClose={onClose}>
      <DayHeading day={getDay(activity.startsAt)} today={getDay(now)} />
      <ActivityRow activity={activity} now={now} />
      {links.map(({ screenName, icon, labelKey }) => (
        <Button
          key={screenName}
          variant="secondary"
          icon={icon}
          label={t(labelKey)}
          onPress={() => openScreen(screenName)}
        />
      ))}
    </Sheet>
  );
}
