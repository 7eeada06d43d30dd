import { FlatList, View } from 'react-native';
import { QueryView } from '../feedback/QueryView';
import { Skeleton } from '../feedback/Skeleton';
import { CONTENT_CLASSES, ScreenFrame } from './ScreenFrame';
import { useScrollProps } from './scrollProps';

const getItemId = (item) => String(item.id);

/**
 * A virtualised list of `query.data.items` (or `items`) with loading, error and `empty` states.
 * A useApiList query loads its next page near the end. `children` scroll above the first row.
 */
export function ListScreen({
  query,
  items = query.data?.items,
  renderItem,
  getKey = getItemId,
  empty,
  children,
  ...frameProps
}) {
  const scrollProps = useScrollProps({ hasFooter: Boolean(frameProps.footer) });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View className={`${CONTENT_CLASSES} pb-2.5`}>{renderItem(item, index)}</View>
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          children ? <View className={`${CONTENT_CLASSES} gap-4 pb-3`}>{children}</View> : null
        }
        ListEmptyComponent={
          <View className={CONTENT_CLASSES}>
            <QueryView query={query}>{() => empty}</QueryView>
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <View className={CONTENT_CLASSES}>
              <Skeleton rowCount={1} />
            </View>
          ) : null
        }
      />
    </ScreenFrame>
  );
}
