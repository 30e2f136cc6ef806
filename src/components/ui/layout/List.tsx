import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, GAP, GUTTER } from '@/constants/theme';

import { Spinner } from '../Spinner';
import { ListCell } from './ListCell';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

export type PagingProps = {
  /** Called near the end of the list, unless `isLoadingMore`. Omit it after the last page. */
  onLoadMore?: () => unknown;
  isLoadingMore?: boolean;
};

export type ListProps<Item> = PagingProps &
  Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'testID'> & {
    items: readonly Item[];
    getKey: (item: Item) => string;
    /** Rows are recycled: keep per-item state outside the row. */
    renderItem: (item: Item, index: number) => ReactElement | null;
    /** Scrolls with the list. It stays mounted in every state, so a search field keeps its focus. */
    header?: ReactNode;
    footer?: ReactNode;
    /** Shown while `items` is empty: a skeleton, an `ErrorState` or an `EmptyState`. */
    empty?: ReactElement | null;
    onRefresh?: () => unknown;
    hasAddButton?: boolean;
    gap?: number;
  };

export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onLoadMore,
  isLoadingMore = false,
  hasAddButton = false,
  gap = GAP,
  ...listProps
}: ListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + (hasAddButton ? ADD_BUTTON_CLEARANCE : GAP);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <View style={{ paddingHorizontal: GUTTER, paddingBottom: gap }}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        <View className={`gap-3 px-4 pt-3 ${header ? 'pb-3' : ''}`}>{header}</View>
      }
      ListEmptyComponent={<View className="px-4">{empty}</View>}
      ListFooterComponent={
        <View className="gap-3 px-4" style={{ paddingBottom }}>
          {isLoadingMore && <Spinner />}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={() => {
        if (!isLoadingMore) onLoadMore?.();
      }}
      onEndReachedThreshold={0.5}
      // Anchoring to the first visible row would hide a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The search field is in the header, and its keyboard covers the results.
      onScrollBeginDrag={Keyboard.dismiss}
      tabIndex={0}
      {...listProps}
    />
  );
}
