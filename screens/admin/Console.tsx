import { AdminRecord } from "@/components/admin/AdminRecord";
import { Beaches } from "@/components/admin/Beaches";
import { BookingSearch, Disputes } from "@/components/admin/BookingLists";
import { Reports } from "@/components/admin/Reports";
import { StuckPayments } from "@/components/admin/StuckPayments";
import { PendingVendors, VendorSearch } from "@/components/admin/VendorLists";
import { Chip, ChipRow, OfflineNotice } from "@/components/ui";
import { useAddressedView } from "@/hooks/addressedView";
import { useQueueCounts } from "@/hooks/admin";

const PARTS = [
  { label: "Pending", List: PendingVendors, queue: "vendors" },
  { label: "Disputes", List: Disputes, queue: "disputes" },
  { label: "Reports", List: Reports, queue: "reports" },
  { label: "Payments", List: StuckPayments, queue: "payments" },
  { label: "Vendors", List: VendorSearch },
  { label: "Bookings", List: BookingSearch },
  { label: "Beaches", List: Beaches },
  { label: "Record", List: AdminRecord },
] as const;

export function Console() {
  const counts = useQueueCounts();
  const [view, setView] = useAddressedView(
    PARTS.map(({ label }) => label),
    "Pending",
  );
  const shown = PARTS.find(({ label }) => label === view) ?? PARTS[0];

  const switcher = (
    <>
      <ChipRow wrap label="Part of the console">
        {PARTS.map((part) => {
          const waiting = "queue" in part && counts?.[part.queue];
          return (
            <Chip
              fitted
              key={part.label}
              label={waiting ? `${part.label} (${waiting})` : part.label}
              selected={part === shown}
              onPress={() => setView(part.label)}
            />
          );
        })}
      </ChipRow>
      <OfflineNotice to="act on anything here" />
    </>
  );
  return <shown.List switcher={switcher} />;
}
