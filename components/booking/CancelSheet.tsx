import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Divider, Field, Notice, OfflineNotice, Sheet, Text } from "@/components/ui";
import { FREE_CANCEL_BEFORE } from "@/domain/lifecycle/deadlines";
import { MAX_LENGTH } from "@/domain/limits";
import { dollars } from "@/domain/money";
import { textProblem } from "@/domain/text";
import { HOUR } from "@/domain/time";
import type { BookingDetail } from "@/domain/wire/bookings";
import { useCancel } from "@/hooks/bookingActions";
import { useMe } from "@/hooks/session";
import { useUnsavedGuard } from "@/hooks/unsaved";
import { errorMessage } from "@/utils/errors";
import { lessonLabel, sessionLabel } from "@/utils/sessionWords";
import { AmountRow } from "./AmountRow";

interface Props {
  booking: BookingDetail;
  refundCents: number;
  visible: boolean;
  onClose: () => void;
}

/** States the exact refund, and cancels only for that amount. A typed reason outlasts closing. */
export function CancelSheet({ booking, refundCents, visible, onClose }: Props) {
  const { id, status, totalCents } = booking;
  const navigation = useNavigation();
  const asVendor = useMe().role === "vendor";
  const cancel = useCancel(id);
  const [reason, setReason] = useState("");
  useUnsavedGuard(visible && reason.trim() !== "");
  const problem = textProblem(reason, MAX_LENGTH.reason);
  const charged = status !== "requested";
  const keptCents = totalCents - refundCents;

  function close() {
    if (cancel.isError) cancel.reset();
    onClose();
  }

  function moveInstead() {
    close();
    navigation.navigate("MoveSession", { bookingId: id });
  }

  const footer = (
    <>
      <OfflineNotice to="cancel" />
      {cancel.error && <Notice tone="error" message={errorMessage(cancel.error)} />}
      <Button
        needsNetwork
        variant="destructive"
        label={`Cancel and ${charged ? "refund" : "release"} ${dollars(refundCents)}`}
        loading={cancel.isPending}
        disabled={Boolean(problem)}
        onPress={() => cancel.mutate({ reason, expectedRefundCents: refundCents })}
      />
      <Button variant="secondary" label="Keep it" disabled={cancel.isPending} onPress={close} />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={charged ? "Cancel this session?" : "Cancel this request?"}
      onClose={close}
      footer={footer}
    >
      <Text color="muted">
        {sessionLabel(booking)}
        {lessonLabel(booking) && ". The other lessons stand."}
      </Text>
      <Card testID="refund" style={styles.sums}>
        <AmountRow label={charged ? "Paid" : "Held on your card"} cents={totalCents} />
        {keptCents > 0 && (
          <AmountRow
            label={`Kept, with under ${FREE_CANCEL_BEFORE / HOUR} h to go`}
            cents={keptCents}
          />
        )}
        <Divider />
        <AmountRow
          strong
          label={asVendor ? "The surfer gets back" : "You get back"}
          cents={refundCents}
        />
        {asVendor && <AmountRow label="You get" cents={0} />}
      </Card>
      {keptCents > 0 && booking.actions.includes("reschedule") && (
        <Notice icon="repeat" message="You could ask to move the session instead. That's free.">
          <Button
            compact
            variant="secondary"
            label="Move it instead"
            disabled={cancel.isPending}
            onPress={moveInstead}
          />
        </Notice>
      )}
      <Field
        multiline
        label="Reason (optional)"
        limit={MAX_LENGTH.reason}
        value={reason}
        error={problem}
        onChangeText={setReason}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ sums: { borderWidth: 1 } });
