import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MediaGrid } from "@/components/media/MediaGrid";
import { MediaViewer } from "@/components/media/MediaViewer";
import { EmptyState, Skeleton } from "@/components/ui";
import type { PortfolioItem } from "@/domain/wire/vendors";
import { report } from "@/stores/report";

export function Portfolio({ items, reportable }: { items: PortfolioItem[]; reportable: boolean }) {
  const [openAt, setOpenAt] = useState<number | null>(null);
  if (items.length === 0) return <EmptyState icon="image" title="No work to show yet" />;
  const reportItem = ({ id }: PortfolioItem) => report({ kind: "portfolio_item", refId: id });
  return (
    <View style={styles.grid}>
      <MediaGrid items={items} onOpen={setOpenAt} />
      <MediaViewer
        items={items}
        openAt={openAt}
        onClose={() => setOpenAt(null)}
        action={reportable ? { icon: "flag", label: "Report", onPress: reportItem } : undefined}
      />
    </View>
  );
}

export function PortfolioSkeleton() {
  return (
    <View role="progressbar" aria-label="Loading" style={[styles.grid, styles.skeletons]}>
      {[1, 2, 3, 4, 5, 6].map((key) => (
        <Skeleton key={key} style={styles.skeleton} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: 2 },
  skeletons: { flexDirection: "row", flexWrap: "wrap", gap: 2 },
  skeleton: { flexBasis: "32%", flexGrow: 1, aspectRatio: 1, borderRadius: 0 },
});
