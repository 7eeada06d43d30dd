import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';

/** One line of a receipt. */
export function SummaryRow({ label, value, isTotal = false }) {
  return (
    <View className="flex-row items-center gap-3">
      <AppText tone="muted" className="flex-1">
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'strong'} tone={isTotal ? 'coin' : 'text'}>
        {value}
      </AppText>
    </View>
  );
}
