import { ActivityIndicator, Pressable } from 'react-native';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useTheme } from '../layout/ThemedRoot';

const VARIANTS = {
  primary: { classes: 'bg-primary', tone: 'onPrimary' },
  secondary: { classes: 'border border-primary/20 bg-primary-soft', tone: 'primary' },
  danger: { classes: 'border border-danger/20 bg-danger-soft', tone: 'danger' },
  plain: { classes: '', tone: 'primary' },
};

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { colors } = useTheme();
  const { classes, tone } = VARIANTS[variant];
  const sizeClasses = isCompact ? 'min-h-11 px-3.5' : 'min-h-field px-5';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-field py-1.5 active:opacity-70 ${sizeClasses} ${classes} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : null}
      {icon && !isBusy ? <Icon name={icon} tone={tone} size={20} /> : null}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        tone={tone}
        align="center"
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
