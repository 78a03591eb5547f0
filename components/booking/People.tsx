import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Avatar, Button, IconButton, Tap, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { FORMER_USER, SKILL_LABELS, TYPE_LABELS } from "@/domain/people";
import type { Booking } from "@/domain/wire/bookings";
import type { Person } from "@/domain/wire/common";
import { useOpenThread } from "@/hooks/chat";
import { useNarrow } from "@/hooks/layout";
import { useMe } from "@/hooks/session";

function Identity({ person, about }: { person: Person; about: string }) {
  return (
    <>
      <Avatar name={person.displayName} url={person.avatarUrl} size={52} />
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={2}>
          {person.displayName}
        </Text>
        <Text variant="caption" color="muted">
          {about}
        </Text>
      </View>
    </>
  );
}

/** The other side of a booking, with the way into their chat. An admin sees both sides. */
export function People({ booking: { id, surfer, vendor } }: { booking: Booking }) {
  const navigation = useNavigation();
  const { role } = useMe();
  const narrow = useNarrow();
  const chat = useOpenThread();
  const message = () => chat.open({ bookingId: id }, (role === "vendor" ? surfer : vendor).id);

  const surferRow = (
    <View accessible style={styles.person}>
      <Identity
        person={surfer}
        about={surfer.skillLevel ? `Surfer · ${SKILL_LABELS[surfer.skillLevel]}` : "Surfer"}
      />
    </View>
  );
  const vendorRow = (
    <Tap
      aria-label={`${vendor.displayName}, ${TYPE_LABELS[vendor.type]}. View profile`}
      disabled={vendor.displayName === FORMER_USER}
      onPress={() => navigation.navigate("VendorProfile", { vendorId: vendor.id })}
      style={styles.person}
    >
      <Identity person={vendor} about={TYPE_LABELS[vendor.type]} />
    </Tap>
  );

  if (role === "admin") {
    return (
      <View style={styles.both}>
        <View style={styles.row}>{surferRow}</View>
        <View style={styles.row}>{vendorRow}</View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {role === "vendor" ? surferRow : vendorRow}
      {narrow ? (
        <IconButton
          variant="inset"
          icon="message-circle"
          label="Message"
          disabled={chat.opening}
          onPress={message}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="message-circle"
          label="Message"
          loading={chat.opening}
          onPress={message}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  both: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  person: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
});
