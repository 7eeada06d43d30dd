import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../../constants/theme';
import { ScreenHeader } from './ScreenHeader';

const MIN_BOTTOM_MARGIN = 14;
const CONTENT_GAP = 16;

export const CONTENT_CLASSES = 'w-full max-w-content self-center px-5';

/** True inside a tab, where the floating tab bar covers the bottom of the screen. */
export const IsTabContext = createContext(false);

export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** Returns the padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomClearance({ hasFooter = false } = {}) {
  const tabBarClearance = useContext(IsTabContext) ? TAB_BAR_HEIGHT + CONTENT_GAP : 0;
  const bottomMargin = useBottomMargin();
  return hasFooter ? CONTENT_GAP : bottomMargin + tabBarClearance;
}

/** Screens stay mounted in their navigator, so stale reads are refreshed on focus. */
function useRefetchOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );
}

/**
 * Returns the props of a KeyboardAvoidingView that ends at the bottom of the window. Its top is
 * measured, because bars come and go above it. The keyboard may cover `bottomPadding` of it.
 */
function useKeyboardAvoidance(bottomPadding) {
  const windowHeight = useSafeAreaFrame().height;
  const [topOffset, setTopOffset] = useState(useSafeAreaInsets().top);
  return {
    behavior: 'padding',
    keyboardVerticalOffset: topOffset - bottomPadding,
    onLayout: (event) => setTopOffset(windowHeight - event.nativeEvent.layout.height),
  };
}

/**
 * The unscrolled frame of every screen: `title`, `subtitle` and `actions` (or a custom `header`),
 * then `children`, then a `footer` pinned above the keyboard and the tab bar.
 */
export function ScreenFrame({ header, footer, children, ...headerProps }) {
  const isTab = useContext(IsTabContext);
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const keyboardProps = useKeyboardAvoidance(footer ? bottomClearance - MIN_BOTTOM_MARGIN : 0);
  useRefetchOnFocus();

  return (
    <KeyboardAvoidingView style={{ flex: 1 }} {...keyboardProps}>
      <View className={`${CONTENT_CLASSES} py-3`}>
        {header ?? (
          <ScreenHeader hasBackButton={!isTab && navigation.canGoBack()} {...headerProps} />
        )}
      </View>
      <View className="flex-1">{children}</View>
      {footer ? (
        <View
          className={`${CONTENT_CLASSES} gap-2 pt-3`}
          style={{ paddingBottom: bottomClearance }}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
