import { ScrollView, View } from 'react-native';
import { CONTENT_CLASSES, ScreenFrame } from './ScreenFrame';
import { useScrollProps } from './scrollProps';

/** A scrolling screen with evenly spaced `children`. It takes ScreenFrame's props. */
export function Screen({ children, ...frameProps }) {
  const scrollProps = useScrollProps({ hasFooter: Boolean(frameProps.footer) });
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps}>
        <View className={`${CONTENT_CLASSES} grow gap-4`}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}
