import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { AppText } from '../../../components/display/AppText';
import { useTheme } from '../../../components/layout/ThemedRoot';
import { PALETTE, SHADOWS } from '../../../constants/theme';
import { useFormatters } from '../../../services/formatters';

/** The eight-pointed star, centred in a 100 by 100 view box. */
function StarShape({ side, ...groupProps }) {
  const square = { x: 50 - side / 2, y: 50 - side / 2, width: side, height: side, rx: side / 14 };
  return (
    <G {...groupProps}>
      <Rect {...square} />
      <Rect {...square} transform="rotate(45 50 50)" />
    </G>
  );
}

/** The coin is gold in both themes. */
function GoldCoin() {
  return (
    <Svg width={44} height={44} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={48} fill={PALETTE.dark.coin} />
      <Circle cx={50} cy={50} r={38} fill="none" stroke={PALETTE.light.coin} strokeWidth={3} />
      <StarShape side={38} fill={PALETTE.light.coin} />
    </Svg>
  );
}

/** A large number of coins on the primary colour. `children` use the tone onPrimary. */
export function CoinTotalCard({ label, coins, children }) {
  const { colors } = useTheme();
  const { formatCoins, formatInteger } = useFormatters();
  return (
    <View className="gap-3 overflow-hidden rounded-dialog bg-primary p-5" style={SHADOWS.card}>
      <View aria-hidden className="absolute -end-12 -top-14">
        <Svg width={190} height={190} viewBox="0 0 100 100">
          <StarShape side={72} fill={colors.onPrimary} opacity={0.08} />
        </Svg>
      </View>
      <View accessible role="group" aria-label={`${label}: ${formatCoins(coins)}`}>
        <AppText variant="label" tone="onPrimary">
          {label}
        </AppText>
        <View className="flex-row items-center gap-3">
          <GoldCoin />
          <AppText variant="display" tone="onPrimary" className="shrink">
            {formatInteger(coins)}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
