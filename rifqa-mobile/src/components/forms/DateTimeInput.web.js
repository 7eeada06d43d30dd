import { View } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/theme';
import { useTheme } from '../layout/ThemedRoot';
import { getFieldBoxClasses } from './Input';

export function DateTimeInput({ mode, label, value, onChange, hasError }) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  return (
    <View className={`${getFieldBoxClasses({ hasError })} focus-within:border-primary`}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 50,
          // The browser's own picker icon needs the room in a half-width field.
          marginInline: -8,
          fontFamily,
          fontSize,
          color: colors.text,
          background: 'none',
          outline: 'none',
        }}
      />
    </View>
  );
}
