import { useNavigation } from "@react-navigation/native";
import { Notice, Text } from "@/components/ui";
import type { MoneyMove } from "@/domain/lifecycle/state";
import { dollars } from "@/domain/money";
import type { StuckPayment } from "@/domain/wire/admin";
import { whenLabel } from "@/domain/wording";
import { useRetryPayment } from "@/hooks/admin";
import { toast } from "@/stores/toast";
import { Actions } from "./Actions";
import { Entry } from "./Entry";

const MOVE_LABELS: Record<MoneyMove, string> = {
  authorize: "Authorization",
  capture: "Charge",
  release: "Release",
  refund: "Refund",
  payout: "Payout",
};

export function PaymentEntry({ item: payment }: { item: StuckPayment }) {
  const navigation = useNavigation();
  const retry = useRetryPayment(payment);
  const { bookingId, surfer, vendor } = payment;

  async function retryNow(reason: string) {
    if ((await retry(reason)).finished) toast("The processor has settled it");
    else toast("Still stuck. Lineup will keep trying.", "error");
  }

  return (
    <Entry
      title={`${MOVE_LABELS[payment.kind]} of ${dollars(payment.amountCents)}`}
      subtitle={`${surfer.displayName} with ${vendor.displayName}\nSince ${whenLabel(payment.createdAt)}`}
      onPress={
        payment.booked ? () => navigation.navigate("BookingDetail", { bookingId }) : undefined
      }
    >
      <Notice
        icon="alert-triangle"
        title={payment.state === "owed" ? "Refused, and still owed" : "No answer yet"}
        message={payment.lastError ?? "The processor has not said whether this went through."}
      />
      <Text variant="caption" color="muted">
        Next try: {whenLabel(payment.nextTryAt)}
      </Text>
      <Actions
        actions={[
          {
            label: "Retry now",
            variant: "primary",
            question: "Try this again now?",
            effect: "This is safe to repeat: the money can only move once.",
            run: retryNow,
          },
        ]}
      />
    </Entry>
  );
}
