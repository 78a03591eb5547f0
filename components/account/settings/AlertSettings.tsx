import { Linking, Platform } from "react-native";
import { Button, Notice, RowGroup, Section, SwitchRow } from "@/components/ui";
import type { NotifyToggles } from "@/domain/notifications";
import type { Role } from "@/domain/people";
import { useAlertPermission } from "@/hooks/alerts";
import { useOnline } from "@/hooks/connection";
import { useMe, useUpdateMe } from "@/hooks/session";

type ToggleName = keyof NotifyToggles;

const TOGGLES = {
  bookings: { title: "Booking updates", icon: "calendar" },
  reminders: { title: "Session reminders", icon: "clock" },
  messages: { title: "Messages", icon: "message-circle" },
  reviews: { title: "Reviews", icon: "star" },
  email: { title: "Also by email", icon: "mail" },
} as const;

/** Only what the role can be notified of. */
const TOGGLES_FOR: Record<Role, ToggleName[]> = {
  surfer: ["bookings", "reminders", "messages", "email"],
  vendor: ["bookings", "reminders", "messages", "reviews", "email"],
  admin: ["bookings", "email"],
};

function Toggle({ name }: { name: ToggleName }) {
  const { notify } = useMe();
  const online = useOnline();
  const update = useUpdateMe();
  return (
    <SwitchRow
      {...TOGGLES[name]}
      value={(update.isPending ? update.variables.notify?.[name] : undefined) ?? notify[name]}
      disabled={!online}
      onChange={(on) => update.mutate({ notify: { [name]: on } })}
    />
  );
}

function Permission() {
  const { status, ask } = useAlertPermission();
  if (status === "undetermined") {
    return (
      <Notice icon="bell-off" message="Alerts are not yet allowed on this device.">
        <Button compact variant="secondary" label="Allow alerts" onPress={ask} />
      </Notice>
    );
  }
  if (status !== "denied") return null;
  return Platform.OS === "web" ? (
    <Notice icon="bell-off" message="Alerts are blocked. Allow them in your browser's settings." />
  ) : (
    <Notice icon="bell-off" message="Alerts are turned off for Lineup on this phone.">
      <Button
        compact
        variant="secondary"
        label="Open Settings"
        onPress={() => Linking.openSettings()}
      />
    </Notice>
  );
}

export function AlertSettings() {
  const { role } = useMe();
  return (
    <Section
      title="Notifications"
      hint="Choose what alerts you. Everything still shows under the bell."
    >
      <Permission />
      <RowGroup>
        {TOGGLES_FOR[role ?? "surfer"].map((name) => (
          <Toggle key={name} name={name} />
        ))}
      </RowGroup>
    </Section>
  );
}
