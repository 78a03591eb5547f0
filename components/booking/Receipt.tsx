import { Card, Divider, Text } from "@/components/ui";
import { SETTLE_AFTER } from "@/domain/lifecycle/deadlines";
import type { Role } from "@/domain/people";
import { HOUR } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { whenLabel } from "@/domain/wording";
import { AmountRow } from "./AmountRow";
import { PriceBreakdown } from "./PriceBreakdown";

/** When the vendor's money moves, in a sentence. */
function payoutWords({ status, receipt }: Booking): string {
  const { payoutCents, paidOutCents, payoutAt } = receipt;
  if (paidOutCents > 0) return "Paid out.";
  if (payoutCents === 0) return "There is no payout for this booking.";
  if (status === "disputed") return "On hold until the dispute is settled.";
  if (payoutAt) return `Due ${whenLabel(payoutAt)}.`;
  return `Paid ${SETTLE_AFTER / HOUR} h after the session is completed.`;
}

function CardMovements({ receipt }: Pick<Booking, "receipt">) {
  const movements = [
    { label: "Authorised", cents: receipt.authorizedCents },
    { label: "Charged", cents: receipt.capturedCents },
    { label: "Released", cents: receipt.releasedCents, color: "success" },
    { label: "Refunded", cents: receipt.refundedCents, color: "success" },
    { label: "Refund on its way", cents: receipt.refundOwedCents, color: "success" },
  ] as const;
  return movements
    .filter(({ label, cents }) => cents > 0 || label === "Charged")
    .map((movement) => <AmountRow key={movement.label} {...movement} />);
}

/** The surfer sees their card's movements, the vendor their payout, and an admin both. */
export function Receipt({ booking, viewer }: { booking: Booking; viewer: Role | null }) {
  return (
    <Card testID="receipt">
      {viewer === "vendor" ? (
        <AmountRow label="Price" cents={booking.priceCents} />
      ) : (
        <>
          <PriceBreakdown quote={booking} />
          <Divider />
          <CardMovements receipt={booking.receipt} />
        </>
      )}
      {viewer !== "surfer" && (
        <>
          <Divider />
          <AmountRow
            strong
            label={viewer === "vendor" ? "You get" : "The vendor gets"}
            cents={booking.receipt.payoutCents}
          />
          <Text variant="caption" color="muted">
            {payoutWords(booking)}
          </Text>
        </>
      )}
    </Card>
  );
}
