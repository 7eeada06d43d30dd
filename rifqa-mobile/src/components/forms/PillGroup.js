import { Pressable, View } from 'react-native';
import { AppText } from '../display/AppText';

export function Pill({ label, dotColor, isSelected, role = 'radio', onPress }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-4 py-1.5 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
    >
      {dotColor ? (
        <View
          className="h-4 w-4 rounded-full border border-card"
          style={{ backgroundColor: dotColor }}
        />
      ) : null}
      <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}

/** `options` are `{ value, label, dotColor? }`. An array `value` makes it a multiple choice. */
export function PillGroup({ label, options, value, onChange }) {
  const isMultiple = Array.isArray(value);
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  function selectOption(option) {
    if (!isMultiple) onChange(option.value);
    else if (isSelected(option)) onChange(value.filter((item) => item !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          dotColor={option.dotColor}
          isSelected={isSelected(option)}
          onPress={() => selectOption(option)}
        />
      ))}
    </View>
  );
}
