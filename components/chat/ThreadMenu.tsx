import { useNavigation } from "@react-navigation/native";
import { OfflineNotice, Row, RowGroup, Sheet } from "@/components/ui";
import type { Thread } from "@/domain/wire/chat";
import { counted, whenLabel } from "@/domain/wording";
import { useBlock, useUnblock } from "@/hooks/blocks";
import { useOnline } from "@/hooks/connection";
import { useBookingsWith } from "@/hooks/thread";
import { confirm } from "@/stores/dialog";
import { report } from "@/stores/report";
import { sheetChoice } from "./sheetChoice";

interface Props {
  thread: Thread;
  visible: boolean;
  onClose: () => void;
}

export function ThreadMenu({ thread: { id, peer, closed }, visible, onClose }: Props) {
  const navigation = useNavigation();
  const offline = !useOnline();
  const block = useBlock();
  const unblock = useUnblock();
  const bookings = useBookingsWith(peer.id) ?? [];

  async function offerToCancel() {
    const open = bookings.filter(({ actions }) =>
      actions.some((action) => action === "cancel" || action === "decline"),
    );
    if (!open[0]) return;
    const agreed = await confirm({
      title: `You still have ${counted(open.length, "booking")}`,
      message: `Blocking cancels nothing. Your next session with ${peer.displayName} is ${whenLabel(open[0].startAt)}. You'll see the refund before you cancel.`,
      confirmLabel: "Review and cancel",
      cancelLabel: open.length === 1 ? "Keep it" : "Keep them",
    });
    if (agreed) navigation.navigate("BookingDetail", { bookingId: open[0].id });
  }

  async function askToBlock() {
    const blocked = await confirm({
      title: `Block ${peer.displayName}?`,
      message: "Neither of you will be able to send messages or make new bookings with the other.",
      confirmLabel: "Block",
      destructive: true,
      action: () => block.mutateAsync(peer.id),
    });
    if (blocked) await offerToCancel();
  }

  const choice = (action: () => unknown) => ({
    disabled: offline,
    ...sheetChoice(onClose, action),
  });

  return (
    <Sheet visible={visible} title={peer.displayName} onClose={onClose}>
      <OfflineNotice to="report or block" />
      <RowGroup>
        <Row
          icon="flag"
          title="Report"
          subtitle="Send this chat to Lineup's admins"
          {...choice(() => report({ kind: "thread", refId: id }))}
        />
        {closed === "youBlocked" ? (
          <Row icon="user-check" title="Unblock" {...choice(() => unblock.mutate(peer.id))} />
        ) : (
          <Row
            destructive
            icon="slash"
            title="Block"
            subtitle="Stop messages and new bookings"
            {...choice(askToBlock)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
