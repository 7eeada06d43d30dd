import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { useTheme } from '../../../components/layout/ThemedRoot';
import { SOFT_BACKGROUND_CLASSES } from '../../../constants/theme';
import { useFormatters } from '../../../services/formatters';

/** Number tiles that switch a list. `options` are `{ value, label, count, tone }`. */
export function CountTabs({ options, value: selectedValue, onChange }) {
  const { colors } = useTheme();
  const { formatInteger } = useFormatters();
  return (
    <View role="tablist" className="flex-row gap-2.5">
      {options.map(({ value, label, count, tone }) => (
        <Pressable
          key={value}
          role="tab"
          aria-label={`${label}: ${count}`}
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          className={`flex-1 rounded-card border-2 px-1 py-1.5 active:opacity-70 ${value === selectedValue ? SOFT_BACKGROUND_CLASSES[tone] : 'bg-card'}`}
          style={{ borderColor: value === selectedValue ? colors[tone] : colors.border }}
        >
          <AppText variant="title" tone={tone} align="center">
            {formatInteger(count)}
          </AppText>
          <AppText variant="label" align="center">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
