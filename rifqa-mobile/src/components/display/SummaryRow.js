import { View } from 'react-native';
import { AppText } from './AppText';

/** One line of a receipt. */
export function SummaryRow({ label, value, isTotal = false }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row items-center gap-3"
    >
      <AppText
        variant={isTotal ? 'strong' : 'body'}
        tone={isTotal ? 'text' : 'muted'}
        className="flex-1"
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'strong'} tone={isTotal ? 'coin' : 'text'}>
        {value}
      </AppText>
    </View>
  );
}
