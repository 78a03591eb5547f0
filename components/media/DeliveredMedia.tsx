import { useState } from "react";
import { Button, Notice, Section, Text } from "@/components/ui";
import { MAX_DELIVERED_ITEMS } from "@/domain/limits";
import { mediaLimitsHint } from "@/domain/media";
import { deliversMedia } from "@/domain/people";
import type { BookingDetail } from "@/domain/wire/bookings";
import { counted } from "@/domain/wording";
import { useDelivery, useWithdrawDelivered } from "@/hooks/delivery";
import { useMe } from "@/hooks/session";
import { confirm } from "@/stores/dialog";
import type { MediaItem } from "./item";
import { MediaGrid } from "./MediaGrid";
import { MediaViewer } from "./MediaViewer";
import { UploadList } from "./UploadList";

const FIRST_SHOWN = 9;

function tally(items: MediaItem[]): string {
  const clips = items.filter(({ kind }) => kind === "video").length;
  const photos = items.length - clips;
  return [photos && counted(photos, "photo"), clips && counted(clips, "clip")]
    .filter(Boolean)
    .join(" and ");
}

/** A booking's photos and clips, with the upload for its vendor. Draws nothing if none are due. */
export function DeliveredMedia({ booking }: { booking: BookingDetail }) {
  const { deliveredMedia: items, surfer, vendor, status } = booking;
  const me = useMe();
  const delivery = useDelivery(booking.id);
  const withdraw = useWithdrawDelivered(booking.id);
  const [openAt, setOpenAt] = useState<number | null>(null);
  const [allShown, setAllShown] = useState(false);

  const canDeliver = booking.actions.includes("media");
  const awaited =
    me.id === surfer.id &&
    deliversMedia(vendor.type) &&
    (status === "in_progress" || status === "completed");
  if (items.length === 0 && !canDeliver && !awaited) return null;

  const room = MAX_DELIVERED_ITEMS - items.length - delivery.pending;
  const shown = allShown ? items : items.slice(0, FIRST_SHOWN);

  const canWithdraw = booking.actions.includes("media/withdraw") && items.length > 0;
  const askToWithdraw = ({ id, kind }: (typeof items)[number]) =>
    confirm({
      title: `Withdraw this ${kind === "video" ? "clip" : "photo"}?`,
      message: `${surfer.displayName} will be told, and won't be able to open it. A copy that they have already saved stays with them.`,
      confirmLabel: "Withdraw",
      cancelLabel: "Keep it",
      destructive: true,
      action: () => withdraw.mutateAsync(id),
    });

  return (
    <Section title="Photos and clips" hint={tally(items)}>
      {items.length > 0 ? (
        <MediaGrid rounded items={shown} total={items.length} onOpen={setOpenAt} />
      ) : (
        <Notice
          icon="camera"
          message={
            canDeliver
              ? `${surfer.displayName} gets each file at full size as soon as it uploads. ${mediaLimitsHint}`
              : `Nothing yet. You’ll be notified when ${vendor.displayName} adds them.`
          }
        />
      )}
      {shown.length < items.length && (
        <Button
          compact
          variant="plain"
          label={`Show all ${items.length}`}
          onPress={() => setAllShown(true)}
        />
      )}
      {canWithdraw && (
        <Text variant="small" color="muted">
          Sent one by mistake? Open it to withdraw it.
        </Text>
      )}
      <UploadList queue={delivery.queue} />
      {canDeliver && (
        <Button
          needsNetwork
          variant="secondary"
          icon="upload"
          label={room > 0 ? "Add photos or clips" : `A booking holds ${MAX_DELIVERED_ITEMS} files`}
          disabled={room <= 0}
          onPress={() => delivery.choose({ videos: true, limit: room })}
        />
      )}
      <MediaViewer
        savable
        items={items}
        openAt={openAt}
        onClose={() => setOpenAt(null)}
        action={
          canWithdraw ? { icon: "trash-2", label: "Withdraw", onPress: askToWithdraw } : undefined
        }
      />
    </Section>
  );
}
