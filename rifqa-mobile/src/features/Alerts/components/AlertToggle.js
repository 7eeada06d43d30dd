import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { usePerson } from '../../../services/accountStore';
import { selectSource, setAdhanEnabled, setReminderEnabled, useAlertStore } from '../alertStore';

/** A bell that switches one alert on or off. */
function AlertToggle({ label, value, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`h-11 w-11 items-center justify-center rounded-full border active:opacity-70 ${value ? 'border-primary/20 bg-primary-soft' : 'border-border bg-card'}`}
    >
      <Icon
        name={value ? 'notifications' : 'notifications-off-outline'}
        tone={value ? 'primary' : 'muted'}
        size={20}
      />
    </Pressable>
  );
}

export function AdhanToggle({ prayer }) {
  const { t } = useTranslation();
  const isMuted = useAlertStore((state) => state.mutedPrayers.includes(prayer));
  return (
    <AlertToggle
      label={t('alerts.adhanFor', { prayer: t(`prayer.names.${prayer}`) })}
      value={!isMuted}
      onChange={(isEnabled) => setAdhanEnabled(prayer, isEnabled)}
    />
  );
}

export function ReminderToggle({ activity }) {
  const { t } = useTranslation();
  const accountId = usePerson().id;
  const isMuted = useAlertStore((state) =>
    selectSource(state, accountId).mutedActivityIds.includes(activity.id),
  );
  return (
    <AlertToggle
      label={t('alerts.reminderFor', { title: activity.title })}
      value={!isMuted}
      onChange={(isEnabled) => setReminderEnabled(accountId, activity.id, isEnabled)}
    />
  );
}
