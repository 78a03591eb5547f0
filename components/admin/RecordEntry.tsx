import { useNavigation } from "@react-navigation/native";
import { Text } from "@/components/ui";
import { ADMIN_ACTION_LABELS } from "@/domain/moderation";
import type { AdminAction } from "@/domain/wire/admin";
import { whenLabel } from "@/domain/wording";
import { Entry } from "./Entry";

export function RecordEntry({ item: entry }: { item: AdminAction }) {
  const navigation = useNavigation();
  const { action, refId } = entry;
  const open = action.startsWith("vendor_")
    ? () => navigation.navigate("VendorProfile", { vendorId: refId })
    : /^(booking|dispute)_/.test(action)
      ? () => navigation.navigate("BookingDetail", { bookingId: refId })
      : undefined;
  const about = [entry.subject?.displayName, entry.detail].filter(Boolean).join(" · ");
  return (
    <Entry
      title={ADMIN_ACTION_LABELS[action]}
      subtitle={`${about}\nBy ${entry.admin.displayName} · ${whenLabel(entry.createdAt)}`}
      onPress={open}
    >
      {entry.reason ? <Text variant="caption">Reason: {entry.reason}</Text> : null}
    </Entry>
  );
}
