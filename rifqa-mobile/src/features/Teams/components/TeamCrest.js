import { View } from 'react-native';
import { Icon } from '../../../components/display/Icon';

const TINT_ALPHA_HEX = '29';

export function TeamCrest({ color, size = 44 }) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: color + TINT_ALPHA_HEX }}
    >
      <Icon name="shield" color={color} size={size * 0.56} />
    </View>
  );
}
