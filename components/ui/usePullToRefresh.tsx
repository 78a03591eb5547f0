import { useState } from "react";
import { RefreshControl } from "react-native";
import { useBarInsets } from "@/hooks/layout";
import { usePalette } from "@/hooks/theme";

/** Spins only for the person's own pull, and not for refetches in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const { top } = useBarInsets();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  const stop = () => setRefreshing(false);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        refresh().then(stop, stop);
      }}
      progressViewOffset={top}
      tintColor={palette.muted}
      colors={[palette.goldText]}
      progressBackgroundColor={palette.card}
    />
  );
}
