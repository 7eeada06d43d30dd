import { Pressable, View } from 'react-native';
import { AppText } from '../display/AppText';

/** A labelled switch whose whole row is the touch target. `isLabelHidden` shows the switch alone. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isLabelHidden = false,
  disabled = false,
}) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      {isLabelHidden ? null : (
        <View className="flex-1">
          <AppText variant="strong">{label}</AppText>
          {hint ? (
            <AppText variant="caption" tone="muted">
              {hint}
            </AppText>
          ) : null}
        </View>
      )}
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-primary' : 'items-start bg-muted/60'}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
