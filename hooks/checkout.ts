import { useEffect, useRef, useState } from "react";
import type { RouteInput } from "@/domain/wire";
import type { Booking } from "@/domain/wire/bookings";
import type { Hold } from "@/domain/wire/checkout";
import { api } from "@/services/api";
import { refetchTopics } from "@/services/queryClient";
import { serverNow } from "@/services/serverClock";
import { uuid } from "@/services/uuid";
import { payForHold, paymentFailure, usePayment, wasSignedOut } from "@/stores/payment";
import { toast } from "@/stores/toast";
import { ApiError, errorMessage } from "@/utils/errors";

export type Order = Omit<RouteInput<"POST /bookings">["body"], "id">;

export interface Checkout {
  order: Order;
  hold: Hold;
  /** Why the last payment failed. Its hold is gone, so the next one takes another. */
  refusal?: string;
  /** The vendor's rate changed between two holds, and the new total has not been agreed to. */
  repriced?: boolean;
}

interface Outcomes {
  onPaid: (first: Booking) => void;
  /** The server would not hold the order. */
  onRefused: (error: unknown, order: Order) => void;
}

// A hold lapses by itself, so a failure here only keeps others waiting a little longer.
const giveUp = ({ id }: Hold) =>
  void api("DELETE /bookings/:id/hold", { params: { id } }).catch(() => undefined);

/** Holds an order and pays for it. The payment sheet is open while `checkout` is set. */
export function useCheckout({ onPaid, onRefused }: Outcomes) {
  const [checkout, setCheckout] = useState<Checkout | null>(null);
  const [busy, setBusy] = useState(false);
  // State reaches the buttons a frame after a tap, which is too late for a double tap.
  const live = useRef({ busy: false, mounted: true, wanted: false, unpaid: null as Hold | null });

  function release() {
    const { unpaid } = live.current;
    Object.assign(live.current, { wanted: false, unpaid: null });
    if (unpaid) giveUp(unpaid);
  }

  useEffect(() => {
    const state = live.current;
    state.mounted = true;
    return () => {
      Object.assign(state, { mounted: false, wanted: false });
      if (state.unpaid) giveUp(state.unpaid);
    };
  }, []);

  async function oneAtATime(work: () => Promise<unknown>) {
    if (live.current.busy || usePayment.getState().attempt) return;
    Object.assign(live.current, { busy: true, wanted: true });
    setBusy(true);
    await work();
    live.current.busy = false;
    setBusy(false);
  }

  async function takeHold(order: Order): Promise<Hold | null> {
    try {
      live.current.unpaid = await api("POST /bookings", { body: { ...order, id: uuid() } });
    } catch (error) {
      if (error instanceof ApiError && error.status !== 0) await refetchTopics(["slots"]);
      setCheckout(null);
      onRefused(error, order);
      return null;
    }
    if (!live.current.wanted) release();
    return live.current.unpaid;
  }

  async function settle({ order, hold: shown, refusal }: Checkout, cardToken: string) {
    const lapsed = refusal !== undefined || Date.parse(shown.expiresAt) <= serverNow();
    const hold = lapsed ? await takeHold(order) : shown;
    if (!hold) return;
    const repriced = hold.totalCents !== shown.totalCents;
    setCheckout({ order, hold, repriced });
    if (repriced) return;

    live.current.unpaid = null;
    await payForHold({ holdId: hold.id, cardToken, expiresAt: Date.parse(hold.expiresAt) }).then(
      (first) => {
        setCheckout(null);
        if (live.current.mounted) onPaid(first);
        else toast("Your payment went through. The booking is under Active.");
      },
      (error: unknown) => {
        const inSheet = live.current.wanted && !wasSignedOut(error);
        if (inSheet) setCheckout({ order, hold, refusal: errorMessage(error) });
        else toast(paymentFailure(error), "error");
      },
    );
  }

  return {
    checkout,
    busy,
    begin: (order: Order) =>
      oneAtATime(async () => {
        const hold = await takeHold(order);
        if (hold) setCheckout({ order, hold });
      }),
    pay: (cardToken: string) => checkout && oneAtATime(() => settle(checkout, cardToken)),
    /** A payment that was already sent carries on. */
    close() {
      release();
      setCheckout(null);
    },
  };
}
