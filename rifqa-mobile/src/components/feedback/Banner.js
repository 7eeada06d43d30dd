import { View } from 'react-native';
import { SOFT_BACKGROUND_CLASSES } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

/** An inline notice. `children` go under the text, for buttons. */
export function Banner({ tone = 'info', icon = 'information-circle', title, message, children }) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`gap-3 rounded-field p-3.5 ${SOFT_BACKGROUND_CLASSES[tone]}`}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          {title ? (
            <AppText variant="label" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
