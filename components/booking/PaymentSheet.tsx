import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Notice, OfflineNotice, Sheet } from "@/components/ui";
import { space } from "@/constants/theme";
import { dollars } from "@/domain/money";
import type { VendorProfile } from "@/domain/wire/vendors";
import type { Checkout } from "@/hooks/checkout";
import { usePaymentMethods } from "@/hooks/paymentMethods";
import { DOUBLE_TAP_MS } from "@/utils/doubleTap";
import { planLabel } from "@/utils/sessionWords";
import { CardChoice } from "./CardChoice";
import { Fact } from "./Fact";
import { HoldCountdown } from "./HoldCountdown";
import { PaymentNotice } from "./PaymentNotice";
import { PriceBreakdown } from "./PriceBreakdown";
import { Terms } from "./Terms";

interface Props {
  vendor: VendorProfile;
  checkout: Checkout;
  paying: boolean;
  onPay: (cardToken: string) => void;
  onClose: () => void;
}

/** Pay lies where the finger has just been, so a double tap must not reach it with a new total. */
function useHasBeenSeen(totalCents: number) {
  const [seenCents, setSeenCents] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSeenCents(totalCents), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [totalCents]);
  return seenCents === totalCents;
}

export function PaymentSheet({ vendor, checkout, paying, onPay, onClose }: Props) {
  const { order, hold, refusal, repriced } = checkout;
  const cards = usePaymentMethods();
  const seen = useHasBeenSeen(hold.totalCents);
  const starts = order.startAts.map((start) => Date.parse(start));
  const beach = vendor.beaches.find(({ id }) => id === order.beachId);
  const total = dollars(hold.totalCents);

  const footer = (
    <>
      {paying ? <PaymentNotice /> : <OfflineNotice to="pay" />}
      {refusal && !paying && (
        <Notice
          tone="error"
          title={refusal}
          message="Nothing was charged, and nothing is booked."
        />
      )}
      {repriced && (
        <Notice
          title="The price has changed"
          message={`The total is now ${total}. Pay to agree.`}
        />
      )}
      <Button
        needsNetwork={!paying}
        icon="lock"
        label={`Pay ${total}`}
        loading={paying}
        disabled={!cards.chosenToken || !seen}
        onPress={() => cards.chosenToken && onPay(cards.chosenToken)}
      />
    </>
  );

  return (
    <Sheet visible title="Payment" onClose={onClose} footer={footer}>
      {!refusal && <HoldCountdown expiresAt={hold.expiresAt} />}
      <View testID="payment-summary" style={styles.summary}>
        <Fact
          icon="calendar"
          title={planLabel(starts, order.durationMin) ?? ""}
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
