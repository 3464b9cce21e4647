import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { Divider } from "./divider"
import { useContentBottomPadding } from "./screen"
import { Spinner } from "./spinner"
import { useRefreshControl } from "./use-refresh-control"

type GroupedListProps<Item> = {
  data: readonly Item[]
  keyExtractor: (item: Item) => string
  renderItem: (item: Item) => ReactElement
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactElement
  onRefresh?: () => unknown
  onEndReached?: () => void
  isLoadingMore?: boolean
  extraData?: unknown
  /** How far beyond the viewport rows are rendered, in points. */
  drawDistance?: number
  /** Scrolls to the top when it changes, as a search query does. */
  scrollResetKey?: string
  /** False spaces the items apart, for items that are cards themselves. */
  isGrouped?: boolean
}

/** A virtualised list whose rows form one card. */
export function GroupedList<Item>({
  data,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  scrollResetKey,
  isLoadingMore = false,
  isGrouped = true,
  ...listProps
}: GroupedListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh)
  const paddingBottom = useContentBottomPadding()
  const listRef = useRef<FlashListRef<Item>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  function renderCell({ item, index }: { item: Item; index: number }) {
    const isFirst = index === 0
    const isLast = index === data.length - 1
    if (!isGrouped) {
      return <View className={isLast ? "" : "pb-3"}>{renderItem(item)}</View>
    }
    return (
      <View
        className={`overflow-hidden bg-surface ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
      >
        {renderItem(item)}
        {!isLast && <Divider className="mx-4" />}
      </View>
    )
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={data}
      renderItem={renderCell}
      ListHeaderComponent={
        <View className={`gap-3 pt-4 ${header ? "pb-3" : ""}`}>{header}</View>
      }
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {isLoadingMore && <Spinner />}
          {footer}
        </View>
      }
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
      refreshControl={refreshControl}
      // By default, rows added at the top stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  )
}
