import { Pressable, View } from 'react-native';
import { AppText } from '../display/AppText';

/** Switches between two or three views of one screen. `options` are `{ value, label }`. */
export function SegmentedTabs({ options, value, onChange }) {
  return (
    <View role="tablist" className="flex-row rounded-full bg-muted-soft p-1">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-11 flex-1 justify-center rounded-full px-2 active:opacity-70 ${option.value === value ? 'bg-card' : ''}`}
        >
          <AppText
            variant="label"
            align="center"
            tone={option.value === value ? 'primary' : 'muted'}
          >
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
