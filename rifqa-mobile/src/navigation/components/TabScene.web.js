import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

/** A browser keeps inactive tabs in the page, where their controls would still take focus. */
export function TabScene({ children }) {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'invisible'}`}>{children}</View>;
}
