import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE_DURATION_MS = 150;

/**
 * Dims the app under `children`. It is not a Modal, because iOS presents no picker, share sheet or
 * second dialog while a Modal is being dismissed.
 */
export function DialogLayer({ onDismiss, children }) {
  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <View className="flex-1 bg-black/60">{children}</View>
    </Animated.View>
  );
}
