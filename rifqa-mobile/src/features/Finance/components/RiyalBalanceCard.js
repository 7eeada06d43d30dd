import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { SHADOWS } from '../../../constants/theme';
import { useFormatters } from '../../../services/formatters';

/** A large amount of riyals above the `figures` (`{ label, amount }`) that it results from. */
export function RiyalBalanceCard({ label, amount, note, figures }) {
  const { formatRiyals } = useFormatters();
  return (
    <View className="rounded-dialog bg-primary p-5" style={SHADOWS.card}>
      <AppText variant="label" tone="onPrimary">
        {label}
      </AppText>
      <AppText variant="title" tone="onPrimary">
        {formatRiyals(amount)}
      </AppText>
      {note ? (
        <AppText variant="caption" tone="onPrimary">
          {note}
        </AppText>
      ) : null}
      <View className="mt-3 flex-row flex-wrap gap-3 border-t border-on-primary/20 pt-3">
        {figures.map((figure) => (
          <View key={figure.label} className="grow">
            <AppText variant="caption" tone="onPrimary">
              {figure.label}
            </AppText>
            <AppText variant="strong" tone="onPrimary">
              {formatRiyals(figure.amount)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
