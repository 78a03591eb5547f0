import { Avatar, Button, PagedList, Row, RowGroup } from "@/components/ui";
import type { Person } from "@/domain/wire/common";
import { useBlockedPeople, useUnblock } from "@/hooks/blocks";

function BlockedPerson({ person: { id, displayName, avatarUrl } }: { person: Person }) {
  const unblock = useUnblock();
  return (
    <RowGroup>
      <Row
        title={displayName}
        titleLines={2}
        leading={<Avatar name={displayName} url={avatarUrl} />}
        trailing={
          <Button
            compact
            needsNetwork
            variant="secondary"
            label="Unblock"
            aria-label={`Unblock ${displayName}`}
            loading={unblock.isPending}
            onPress={() => unblock.mutate(id)}
          />
        }
      />
    </RowGroup>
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
