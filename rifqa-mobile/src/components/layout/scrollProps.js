import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useFocusedInputScroll } from './focusedInputScroll';
import { useBottomClearance } from './ScreenFrame';
import { useTheme } from './ThemedRoot';

/** Returns the props that Screen's ScrollView and ListScreen's FlatList share. */
export function useScrollProps({ hasFooter }) {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useBottomClearance({ hasFooter });
  const focusedInputProps = useFocusedInputScroll();

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return {
    ...focusedInputProps,
    // A keyboard user can scroll a region only when it can take focus.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, paddingTop: 4, paddingBottom },
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQueries}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ),
  };
}
