import { Notice } from "@/components/ui";
import { usePayment } from "@/stores/payment";

/** Shown while a payment has been sent and its answer is overdue. */
export function PaymentNotice() {
  if (!usePayment(({ slow }) => slow)) return null;
  return (
    <Notice
      icon="loader"
      title="Confirming your payment"
      message="We'll keep checking until we know. You won't be charged twice."
    />
  );
}
