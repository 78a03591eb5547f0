import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ComponentType, ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { useBarInsets } from "@/hooks/layout";
import type { PagedQuery } from "@/hooks/query";
import { Button } from "./Button";
import { EmptyState, ErrorState, type EmptyStateProps } from "./EmptyState";
import { SkeletonRows } from "./Skeleton";
import { Spinner } from "./Spinner";
import { usePullToRefresh } from "./usePullToRefresh";

interface Props<T> {
  list: PagedQuery<T>;
  renderItem: (item: T, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list, inside the page's margins. */
  header?: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
  /** Space between items. */
  gap?: number;
  /** Items run to the screen's edges. */
  flush?: boolean;
  separator?: ComponentType;
  listRef?: Ref<FlashListRef<T>>;
}

/** A whole screen of a paged list, with its loading, empty and failed states. */
export function PagedList<T extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  skeleton = <SkeletonRows />,
  columns = 1,
  flush = false,
  gap = flush ? 0 : 12,
  separator,
  listRef,
}: Props<T>) {
  const bars = useBarInsets();
  const refreshControl = usePullToRefresh(list.refresh);
  // Every cell carries half a gap on each side, and the list's padding makes up the margin.
  const padding = flush ? 0 : space.md - gap / 2;
  const margins = { paddingHorizontal: space.md - padding };

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      keyExtractor={(item) => item.id}
      numColumns={columns}
      renderItem={({ item, index }) => (
        <View style={{ paddingHorizontal: gap / 2, paddingBottom: gap }}>
          {renderItem(item, index)}
        </View>
      )}
      ItemSeparatorComponent={separator}
      ListHeaderComponent={header ? <View style={[styles.header, margins]}>{header}</View> : null}
      ListEmptyComponent={
        <View style={margins}>
          {list.error ? (
            <ErrorState error={list.error} onRetry={list.refresh} />
          ) : list.loading ? (
            skeleton
          ) : (
            <EmptyState {...empty} />
          )}
        </View>
      }
      ListFooterComponent={
        list.loadingMore ? (
          <Spinner style={styles.more} />
        ) : list.hasMore ? (
          <Button variant="plain" label="Show more" needsNetwork onPress={list.loadMore} />
        ) : null
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      // New items arrive at the top, where they should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: padding,
        paddingTop: bars.top + space.sm,
        paddingBottom: bars.bottom + space.md,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
  more: { padding: space.md },
});
