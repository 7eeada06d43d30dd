import { View } from 'react-native';
import { SOFT_BACKGROUND_CLASSES } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted status pill. `dotColor` adds a dot, such as a team's colour. */
export function Tag({ label, tone = 'primary', icon, dotColor }) {
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${SOFT_BACKGROUND_CLASSES[tone]}`}
      >
        {dotColor ? (
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: dotColor }} />
        ) : null}
        {icon ? <Icon name={icon} tone={tone} size={13} /> : null}
        <AppText variant="tag" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
