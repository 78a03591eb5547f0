import { openBrowserAsync } from "expo-web-browser";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { Button, Notice, OfflineNotice, Text } from "@/components/ui";
import { dollars } from "@/domain/money";
import type { Checkout } from "@/hooks/checkout";
import { useShort } from "@/hooks/layout";
import type { PaymentMethods } from "@/hooks/paymentMethods";
import { usePayment } from "@/stores/payment";
import { DOUBLE_TAP_MS } from "@/utils/doubleTap";
import { errorMessage } from "@/utils/errors";
import { PaymentNotice } from "./PaymentNotice";

interface Props {
  checkout: Checkout;
  cards: PaymentMethods;
  paying: boolean;
  onPay: (cardToken: string) => void;
}

/** Pay lies where the finger has just been, so a double tap must not reach it with a new total. */
function useHasBeenSeen(totalCents: number | null) {
  const [seenCents, setSeenCents] = useState<number | null>();
  useEffect(() => {
    const timer = setTimeout(() => setSeenCents(totalCents), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [totalCents]);
  return seenCents === totalCents;
}

/** What stands between the surfer and paying, and the one button that gets past it. */
export function PaymentFoot({ checkout, cards, paying, onPay }: Props) {
  const { query, chosen, add, awaitedPage } = cards;
  const { hold, refusal, repriced } = checkout;
  const seen = useHasBeenSeen(query.data ? hold.totalCents : null);
  const stalled = usePayment(({ delay }) => delay === "stalled");
  const cardsOutOfSight = useShort();
  const total = dollars(hold.totalCents);

  if (stalled) return <PaymentNotice />;
  if (query.isLoadingError) {
    return (
      <>
        <Notice tone="error" title="Your cards didn't load" message={errorMessage(query.error)} />
        <Button label="Retry" onPress={query.refetch} />
      </>
    );
  }
  return (
    <>
      {paying ? <PaymentNotice /> : <OfflineNotice to="pay" />}
      {add.error && <Notice tone="error" message={errorMessage(add.error)} />}
      {/* A browser silently blocks a window that opens too long after the tap. */}
      {Platform.OS === "web" && awaitedPage && !paying && (
        <Button
          compact
          variant="plain"
          label="Nothing opened? Tap here"
          onPress={() => openBrowserAsync(awaitedPage)}
        />
      )}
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
      {cardsOutOfSight && chosen && (
        <Text variant="small" color="muted" align="center" numberOfLines={1}>
          With {chosen.label}
        </Text>
      )}
      {query.data?.length === 0 ? (
        <Button
          needsNetwork
          icon="plus"
          label="Add a card to pay"
          loading={add.isPending}
          disabled={!seen}
          onPress={add.mutate}
        />
      ) : (
        <Button
          needsNetwork={!paying}
          icon="lock"
          label={`Pay ${total}`}
          loading={paying}
          disabled={!chosen || !seen}
          onPress={() => chosen && onPay(chosen.token)}
        />
      )}
    </>
  );
}
