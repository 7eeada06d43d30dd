import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Button } from '../forms/Button';
import { useTheme } from '../layout/ThemedRoot';

function StarDrawing({ icon, tone }) {
  const { colors } = useTheme();
  const square = { x: 32, y: 20, width: 88, height: 88, rx: 16, fill: colors[`${tone}Soft`] };
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={152} height={128}>
        <Rect {...square} />
        <Rect {...square} transform="rotate(45 76 64)" />
        <Circle cx={136} cy={24} r={5} fill={colors.coin} opacity={0.7} />
        <Circle cx={14} cy={98} r={4} fill={colors[tone]} opacity={0.5} />
        <Circle cx={20} cy={26} r={2.5} fill={colors[tone]} opacity={0.5} />
      </Svg>
      <View className="absolute">
        <Icon name={icon} tone={tone} size={44} />
      </View>
    </View>
  );
}

/** A drawn empty, error or waiting state. `action` holds the props of the next step's Button. */
export function StateMessage({ icon, tone = 'primary', title, message, action }) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <StarDrawing icon={icon} tone={tone} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {action ? <Button className="mt-3" {...action} /> : null}
    </View>
  );
}
