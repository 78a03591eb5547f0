import { useEffect, useRef, useState } from "react";
import type { FlatList, FlatListProps } from "react-native";
import type { MessageRow } from "./rows";

/** Further than this from the newest message, the reader is looking at something else. */
const AWAY_PX = 120;
const VIEWABILITY = { minimumViewTime: 200, viewAreaCoveragePercentThreshold: 3 };

type ListProps = Required<FlatListProps<MessageRow>>;

/** Follows where an upside-down list of messages is, in which offset 0 is the newest. */
export function useThreadScroll<Snapshot>(snapshot: Snapshot) {
  const list = useRef<FlatList<MessageRow>>(null);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [leftAt, setLeftAt] = useState<Snapshot>();
  const [visibleSeq, setVisibleSeq] = useState(0);
  useEffect(() => () => clearTimeout(retry.current), []);

  // FlatList refuses a change of this callback.
  const [onViewableItemsChanged] = useState<NonNullable<ListProps["onViewableItemsChanged"]>>(
    () =>
      ({ viewableItems }: { viewableItems: { item: MessageRow }[] }) =>
        setVisibleSeq(Math.max(0, ...viewableItems.map(({ item }) => item.stored?.seq ?? 0))),
  );

  const onScroll: ListProps["onScroll"] = ({ nativeEvent: { contentOffset } }) =>
    setLeftAt((earlier) => (contentOffset.y > AWAY_PX ? (earlier ?? snapshot) : undefined));

  const showAtTop = (index: number) =>
    list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });

  const onScrollToIndexFailed: ListProps["onScrollToIndexFailed"] = (failure) => {
    const offset = failure.averageItemLength * failure.highestMeasuredFrameIndex;
    list.current?.scrollToOffset({ offset, animated: false });
    retry.current = setTimeout(() => showAtTop(failure.index), 30);
  };

  return {
    /** The snapshot from when the reader scrolled away from the end. Undefined at the end. */
    leftAt,
    /** The newest stored message that is on screen. */
    visibleSeq,
    showAtTop,
    showLatest() {
      clearTimeout(retry.current);
      list.current?.scrollToOffset({ offset: 0, animated: false });
      setLeftAt(undefined);
    },
    listProps: {
      ref: list,
      onScroll,
      scrollEventThrottle: 32,
      onScrollToIndexFailed,
      onViewableItemsChanged,
      viewabilityConfig: VIEWABILITY,
    },
  };
}
