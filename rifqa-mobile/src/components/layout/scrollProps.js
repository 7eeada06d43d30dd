import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useBottomClearance } from './ScreenFrame';
import { useTheme } from './ThemedRoot';

/** Returns the props that Screen's ScrollView and ListScreen's FlatList share. */
export function useScrollProps({ hasFooter }) {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useBottomClearance({ hasFooter });

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return {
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
