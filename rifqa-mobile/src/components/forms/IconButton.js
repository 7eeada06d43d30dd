import { Pressable } from 'react-native';
import { Icon } from '../display/Icon';

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
  isPrimary = false,
  disabled = false,
}) {
  const colorClasses = isPrimary ? 'bg-primary' : 'border border-border bg-card';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-[14px] active:opacity-70 ${colorClasses} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} tone={isPrimary ? 'onPrimary' : tone} />
    </Pressable>
  );
}
