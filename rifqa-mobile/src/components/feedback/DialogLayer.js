import { Modal, View } from 'react-native';
import { getDirectionProps } from '../../services/appearance';
import { useTheme } from '../layout/ThemedRoot';

/** Dims the app under `children`. Android's Back and a browser's Escape call `onDismiss`. */
export function DialogLayer({ label, onDismiss, children }) {
  const { direction } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View className="flex-1 bg-black/60" {...getDirectionProps(direction)}>
        {children}
      </View>
    </Modal>
  );
}
