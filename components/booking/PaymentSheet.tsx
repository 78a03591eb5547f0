import { StyleSheet, View } from "react-native";
import { Sheet } from "@/components/ui";
import { space } from "@/constants/theme";
import type { VendorProfile } from "@/domain/wire/vendors";
import type { Checkout } from "@/hooks/checkout";
import { usePaymentMethods } from "@/hooks/paymentMethods";
import { usePayment } from "@/stores/payment";
import { planLabel } from "@/utils/sessionWords";
import { zoneSuffix } from "@/utils/zone";
import { CardChoice } from "./CardChoice";
import { Fact } from "./Fact";
import { HoldCountdown } from "./HoldCountdown";
import { PaymentFoot } from "./PaymentFoot";
import { PriceBreakdown } from "./PriceBreakdown";
import { Terms } from "./Terms";

interface Props {
  vendor: VendorProfile;
  checkout: Checkout;
  paying: boolean;
  onPay: (cardToken: string) => void;
  onClose: () => void;
}

export function PaymentSheet({ vendor, checkout, paying, onPay, onClose }: Props) {
  const { order, hold, refusal } = checkout;
  const cards = usePaymentMethods();
  const starts = order.startAts.map((start) => Date.parse(start));
  const beach = vendor.beaches.find(({ id }) => id === order.beachId);
  const overdue = usePayment(({ delay }) => delay !== "none");
  const footer = <PaymentFoot checkout={checkout} cards={cards} paying={paying} onPay={onPay} />;

  return (
    <Sheet visible title="Payment" onClose={onClose} footer={footer}>
      {!refusal && !overdue && <HoldCountdown expiresAt={hold.expiresAt} />}
      <View testID="payment-summary" style={styles.summary}>
        <Fact
          icon="calendar"
          title={(planLabel(starts, order.durationMin) ?? "") + zoneSuffix(starts[0] ?? 0)}
          message={beach ? `${vendor.displayName} · ${beach.name}` : vendor.displayName}
        />
        <PriceBreakdown quote={hold} />
      </View>
      <View style={styles.terms}>
        <Terms
          deal={{
            instantBook: vendor.instantBook,
            startAt: starts[0],
            lessonCount: starts.length,
            lessonTotalCents: hold.totalCents / starts.length,
          }}
        />
      </View>
      <CardChoice cards={cards} disabled={paying} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.sm }, terms: { gap: 12 } });
