import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { whenLabel } from "@/domain/wording";
import { confirm } from "@/stores/dialog";
import { paymentFailure, resumePayment } from "@/stores/payment";
import { toast } from "@/stores/toast";

/** Tells the surfer how a payment ended if the app closed before its answer came. */
export function useInterruptedPayment() {
  const navigation = useNavigation();
  useEffect(() => {
    resumePayment().then(
      async (first) => {
        if (!first) return;
        const wanted = await confirm({
          title: "Your last payment went through",
          message: `You booked ${first.vendor.displayName} for ${whenLabel(first.startAt)}.`,
          confirmLabel: "View booking",
          cancelLabel: "Not now",
        });
        if (!wanted) return;
        navigation.navigate("Tabs", { screen: "Active" }, { pop: true });
        navigation.navigate("BookingDetail", { bookingId: first.id });
      },
      (error: unknown) => toast(paymentFailure(error), "error"),
    );
  }, [navigation]);
}
