import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../display/AppText';
import { IconButton } from './IconButton';

export function Stepper({ label, value, onChange, min = 0, max = Infinity }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" align="center" aria-live="polite" className="min-w-8">
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
