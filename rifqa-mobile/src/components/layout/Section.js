import { View } from 'react-native';
import { AppText } from '../display/AppText';

export function Section({ title, action, children }) {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3 pt-1">
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
