import { Children } from 'react';
import { View } from 'react-native';

/** Lays `children` out in two equal columns. */
export function TileGrid({ children }) {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children).map((child) => (
        <View key={child.key} className="w-1/2 p-1.5">
          {child}
        </View>
      ))}
    </View>
  );
}
