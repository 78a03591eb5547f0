import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { Button, Notice, Row, RowGroup } from "@/components/ui";
import { useConnectPayouts } from "@/hooks/ownProfile";
import { FormPage, type FormProps } from "./FormPage";

export function PayoutsForm({ profile, flow }: FormProps) {
  const connect = useConnectPayouts();
  const { payoutsEnabled, payoutsStarted } = profile;
  // A browser silently blocks a window that opens too long after the tap, as after a slow reply.
  const maybeBlocked = Platform.OS === "web" && !payoutsEnabled && connect.data;
  const label = payoutsEnabled ? "Manage payout account" : "Connect payouts";

  return (
    <FormPage
      flow={flow}
      title="Get paid"
      hint="Our payment processor sends your earnings to your account."
      missing={!payoutsEnabled}
    >
      {payoutsEnabled && <Notice tone="success" message="Payouts are connected." />}
      {payoutsStarted && !payoutsEnabled && (
        <Notice
          icon="clock"
          message="Your set-up isn't finished yet. This page updates when the processor confirms it."
        />
      )}
      <Button
        needsNetwork
        label={label}
        variant={payoutsEnabled ? "secondary" : "primary"}
        icon="external-link"
        loading={connect.isPending}
        onPress={() => connect.mutate()}
      />
      {maybeBlocked && (
        <Button
          compact
          variant="plain"
          label="Nothing opened? Tap here"
          onPress={() => openBrowserAsync(maybeBlocked)}
        />
      )}
      <RowGroup>
        <Row
          icon="shield"
          title="Secured up front"
          subtitle="The surfer's card is charged when you accept."
        />
        <Row
          icon="calendar"
          title="Paid in three days"
          subtitle="Your full rate is paid out 72 hours after a completed session."
        />
        <Row
          icon="lock"
          title="Private"
          subtitle="Your bank details go to the processor. Lineup never sees them."
        />
      </RowGroup>
    </FormPage>
  );
}
