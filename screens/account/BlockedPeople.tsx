import { StyleSheet } from "react-native";
import { Avatar, Button, Card, PagedList, Text } from "@/components/ui";
import type { Person } from "@/domain/wire/common";
import { useBlockedPeople, useUnblock } from "@/hooks/blocks";

function BlockedPerson({ person: { id, displayName, avatarUrl } }: { person: Person }) {
  const unblock = useUnblock();
  return (
    <Card style={styles.person}>
      <Avatar name={displayName} url={avatarUrl} />
      <Text numberOfLines={2} style={styles.name}>
        {displayName}
      </Text>
      <Button
        compact
        needsNetwork
        variant="secondary"
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        loading={unblock.isPending}
        onPress={() => unblock.mutate(id)}
      />
    </Card>
  );
}

export function BlockedPeople() {
  return (
    <PagedList
      list={useBlockedPeople()}
      renderItem={(person) => <BlockedPerson person={person} />}
      empty={{
        icon: "slash",
        title: "No one is blocked",
        message: "Block someone from your chat with them, to stop messages and new bookings.",
      }}
    />
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  name: { flex: 1 },
});
