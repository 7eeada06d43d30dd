import { View } from 'react-native';
import { SOFT_BACKGROUND_CLASSES } from '../../constants/theme';
import { Icon } from './Icon';

export function IconBadge({ icon, tone = 'primary', size = 44 }) {
  return (
    <View
      className={`items-center justify-center ${SOFT_BACKGROUND_CLASSES[tone]}`}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
