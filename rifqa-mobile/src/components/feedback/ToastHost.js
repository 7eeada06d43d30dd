import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SHADOWS } from '../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useTheme } from '../layout/ThemedRoot';

const TONE_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
};

function StripedToast({ message, tone }) {
  const { colors } = useTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      role="alert"
      className="w-11/12 max-w-md flex-row overflow-hidden rounded-field border border-border bg-card"
      style={SHADOWS.floating}
    >
      <View className="w-1.5" style={{ backgroundColor: colors[tone] }} />
      <View className="flex-1 flex-row items-center gap-3 p-3.5">
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <AppText variant="label" className="flex-1">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  striped: ({ isVisible, text1, props }) =>
    isVisible ? <StripedToast message={text1} tone={props.tone} /> : null,
};

/** Toasts ignore touches, so they never block the header under them. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0 web:[&_*]:!pointer-events-none">
      <Toast config={TOAST_CONFIG} topOffset={insets.top + 10} swipeable={false} />
    </View>
  );
}
