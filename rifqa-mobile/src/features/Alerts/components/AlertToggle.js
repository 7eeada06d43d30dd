import { Pressable } from 'react-native';
import { Icon } from '../../../components/display/Icon';

/** A bell that switches one alert on or off. */
export function AlertToggle({ label, value, onChange }) {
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
