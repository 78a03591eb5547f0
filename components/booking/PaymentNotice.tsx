import { Button, Notice } from "@/components/ui";
import { usePayment } from "@/stores/payment";

/** Shown while a payment has been sent and its answer is overdue. */
export function PaymentNotice() {
  const { delay, checkNow } = usePayment();
  if (delay === "none") return null;
  if (delay === "slow") {
    return (
      <Notice
        icon="loader"
        title="Confirming your payment"
        message="This is taking longer than usual. You won't be charged twice."
      />
    );
  }
  return (
    <Notice
      icon="clock"
      title="Your payment isn't confirmed yet"
      message="No need to wait or pay again. If it went through, the booking will be under Active. If not, nothing is charged."
    >
      <Button
        compact
        variant="secondary"
        label="Check again"
        loading={!checkNow}
        onPress={() => checkNow?.()}
      />
    </Notice>
  );
}
