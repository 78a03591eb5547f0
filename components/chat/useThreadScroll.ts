import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { FlatList, FlatListProps } from "react-native";
import type { MessageRow } from "./rows";

/** Further than this from the newest message, the reader is looking at something else. */
const AWAY_PX = 120;
const MEASURE_AGAIN_MS = 30;
/** Leaves room above for context, and for a pinned booking that loads later. */
const NEAR_TOP = 0.75;
// Nothing counts as seen until the list is in place, which `useOpeningAt` reports as an interaction.
const VIEWABILITY = {
  waitForInteraction: true,
  minimumViewTime: 200,
  viewAreaCoveragePercentThreshold: 3,
};

type ListProps = Required<FlatListProps<MessageRow>>;

/** Follows where an upside-down list of messages is, in which offset 0 is the newest. */
export function useThreadScroll<Snapshot>(snapshot: Snapshot) {
  const [leftAt, setLeftAt] = useState<Snapshot>();
  const [visibleSeq, setVisibleSeq] = useState(0);

  const onViewableItemsChanged: ListProps["onViewableItemsChanged"] = ({ viewableItems }) => {
    // In a quick scroll, no row stays in view for long enough to count.
    if (viewableItems.length === 0) return;
    setVisibleSeq(Math.max(...viewableItems.map(({ item }) => item.stored?.seq ?? 0)));
  };

  const onScroll: ListProps["onScroll"] = ({ nativeEvent: { contentOffset } }) =>
    setLeftAt((earlier) => (contentOffset.y > AWAY_PX ? (earlier ?? snapshot) : undefined));

  // FlatList refuses a change of these.
  const [viewabilityConfigCallbackPairs] = useState([
    { viewabilityConfig: VIEWABILITY, onViewableItemsChanged },
  ]);

  return {
    /** The snapshot from when the reader scrolled away from the end. Undefined at the end. */
    leftAt,
    /** The newest stored message on screen, where the list last rested. */
    visibleSeq,
    listProps: { onScroll, scrollEventThrottle: 32, viewabilityConfigCallbackPairs },
  };
}

/** Opens the list with this row near the top of the screen, or without one at the newest. */
export function useOpeningAt(
  list: { current: FlatList<MessageRow> | null },
  rows: MessageRow[],
  rowId: string | undefined,
) {
  const unmeasured = useRef(false);
  const index = rows.findIndex(({ id }) => id === rowId);

  const place = useEffectEvent(() => {
    unmeasured.current = false;
    if (index > 0) list.current?.scrollToIndex({ index, viewPosition: NEAR_TOP, animated: false });
    return !unmeasured.current;
  });

  useEffect(() => {
    let placed = false;
    let frame = 0;
    // One more beat after placing lets the scroll land, and a browser reports it with a frame.
    const timer = setInterval(() => {
      if (!placed) return void (placed = place());
      clearInterval(timer);
      frame = requestAnimationFrame(() => list.current?.recordInteraction());
    }, MEASURE_AGAIN_MS);
    return () => {
      clearInterval(timer);
      cancelAnimationFrame(frame);
    };
  }, [list, rowId]);

  return {
    initialNumToRender: Math.max(20, index + 1),
    onScrollToIndexFailed: () => void (unmeasured.current = true),
  };
}
