import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { useCallback, type ComponentType, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Stack from '@/components/base/Stack'
import LastUpdated from '@/components/feedback/LastUpdated'
import QueryFallback from '@/components/feedback/QueryFallback'
import Spinner from '@/components/feedback/Spinner'
import StateMessage, { type StateMessageProps } from '@/components/feedback/StateMessage'
import ScreenFrame from '@/components/layout/ScreenFrame'
import { useRefreshControl } from '@/components/layout/useRefreshControl'
import { spacing } from '@/config/theme'
import type { ListQueryState } from '@/types/queryState'

export interface ItemProps<Item> {
  item: Item
}

interface RecordListProps<Item> {
  query: ListQueryState<Item>
  /** Define it at module level: rows then redraw only when their item changes. */
  ItemComponent: ComponentType<ItemProps<Item>>
  emptyState: StateMessageProps
  header?: ReactNode
  footer?: ReactNode
}

const getItemKey = ({ id }: { id: string }): string => id

const RecordList = <Item extends { id: string }>({
  query,
  ItemComponent,
  emptyState,
  header,
  footer,
}: RecordListProps<Item>) => {
  const renderItem: ListRenderItem<Item> = useCallback(
    ({ item }) => (
      <View style={styles.item}>
        <ItemComponent item={item} />
      </View>
    ),
    [ItemComponent],
  )
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage?.()
    }
  }

  return (
    <ScreenFrame footer={footer}>
      <FlashList
        data={query.data}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        refreshControl={useRefreshControl(query)}
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        // New records are inserted at the top, where they must become visible.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Stack style={[styles.item, !header && styles.collapsedHeader]}>
            <LastUpdated query={query} />
            {header}
          </Stack>
        }
        ListHeaderComponentStyle={styles.listEdge}
        ListEmptyComponent={
          <View style={styles.emptyState}>
            {query.data ? <StateMessage {...emptyState} /> : <QueryFallback query={query} />}
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? <Spinner /> : <View style={styles.listEdge} />
        }
      />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  collapsedHeader: { paddingVertical: spacing.none },
  listEdge: { paddingTop: spacing.xs },
  emptyState: { paddingTop: spacing.xl },
})

export default RecordList
