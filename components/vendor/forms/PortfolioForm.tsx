import { useState } from "react";
import { View } from "react-native";
import { MediaGrid } from "@/components/media/MediaGrid";
import { UploadList } from "@/components/media/UploadList";
import { Badge, Button, Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { MAX_PORTFOLIO_ITEMS, MIN_PORTFOLIO_ITEMS } from "@/domain/limits";
import { mediaLimitsHint } from "@/domain/media";
import type { PortfolioItem } from "@/domain/wire/vendors";
import { useOnline } from "@/hooks/connection";
import { useChangeItem, useDeleteItem, usePortfolioUploads } from "@/hooks/portfolio";
import { makeStyles } from "@/hooks/theme";
import { confirm } from "@/stores/dialog";
import { FormPage, type FormProps } from "./FormPage";
import { ItemSheet } from "./ItemSheet";

export function PortfolioForm({ profile, flow }: FormProps) {
  const styles = useStyles();
  const online = useOnline();
  const uploads = usePortfolioUploads();
  const move = useChangeItem();
  const remove = useDeleteItem();
  const [openId, setOpenId] = useState<string>();
  const [movingId, setMovingId] = useState<string>();

  const { portfolio, coverId } = profile;
  const open = portfolio.find(({ id }) => id === openId);
  const room = MAX_PORTFOLIO_ITEMS - portfolio.length - uploads.pending;
  const needed = MIN_PORTFOLIO_ITEMS - portfolio.length;

  function tap(order: number) {
    if (!movingId) return setOpenId(portfolio[order]?.id);
    move.mutate({ id: movingId, order });
    setMovingId(undefined);
  }

  function askToDelete({ id, kind }: PortfolioItem) {
    const hides = profile.visible && portfolio.length <= MIN_PORTFOLIO_ITEMS;
    void confirm({
      title: hides ? "Delete it and hide your profile?" : `Delete this ${kind}?`,
      message: hides
        ? `A profile needs ${MIN_PORTFOLIO_ITEMS} items. Surfers won't find you until you add another.`
        : "This can't be undone.",
      confirmLabel: "Delete",
      destructive: true,
      action: () => remove.mutateAsync(id),
    });
  }

  const marks = ({ id }: PortfolioItem, index: number) => (
    <View aria-hidden style={[styles.marks, id === movingId && styles.moving]}>
      {movingId && <Badge tone="overlay" label={String(index + 1)} />}
      {id === coverId && <Badge tone="solid" label="Cover" />}
    </View>
  );

  const add = room > 0 && (
    <Tap
      aria-label="Add photos or videos"
      disabled={!online}
      onPress={() => uploads.choose({ videos: true, limit: room })}
      style={[styles.add, portfolio.length === 0 ? styles.firstAdd : styles.grow]}
    >
      <Icon name="plus" size={28} color="goldText" />
      <Text variant="captionStrong" color="goldText">
        {portfolio.length === 0 ? "Add photos or videos" : "Add"}
      </Text>
    </Tap>
  );

  const moving = movingId && (
    <View style={styles.prompt}>
      <Text role="status" variant="bodyStrong" style={styles.grow}>
        Tap the place where it should go.
      </Text>
      <Button variant="secondary" label="Cancel" onPress={() => setMovingId(undefined)} />
    </View>
  );

  return (
    <FormPage
      flow={flow}
      title="Show your work"
      hint={
        needed > 0
          ? `Surfers choose by what they see. Add at least ${needed}${portfolio.length > 0 ? " more" : ""} of your best photos or clips.`
          : "Tap an item to caption it, move it or make it your cover."
      }
      interlude={moving}
      missing={needed > uploads.pending}
    >
      <UploadList queue={uploads.queue} />
      {portfolio.length === 0 ? (
        add
      ) : (
        <View style={styles.grid}>
          <MediaGrid items={portfolio} onOpen={tap} overlay={marks} lastTile={!movingId && add} />
        </View>
      )}
      <Text variant="small" color="muted">
        {portfolio.length} of {MAX_PORTFOLIO_ITEMS}. {mediaLimitsHint}
      </Text>
      {open && (
        <ItemSheet
          item={open}
          isCover={open.id === coverId}
          onClose={() => setOpenId(undefined)}
          onMove={portfolio.length > 1 ? () => setMovingId(open.id) : undefined}
          onDelete={() => askToDelete(open)}
        />
      )}
    </FormPage>
  );
}

const useStyles = makeStyles((palette) => ({
  grid: { marginHorizontal: -space.md },
  marks: { flex: 1, flexDirection: "row", gap: space.xs, padding: 6, pointerEvents: "none" },
  moving: { borderWidth: 4, borderColor: palette.gold, padding: 2 },
  add: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    backgroundColor: palette.goldWash,
  },
  firstAdd: {
    minHeight: 200,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: palette.goldText,
  },
  prompt: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
}));
