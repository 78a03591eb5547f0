import { PagedList, Text } from "@/components/ui";
import { ADMIN_ACTION_LABELS } from "@/domain/moderation";
import type { AdminAction } from "@/domain/wire/admin";
import { whenLabel } from "@/domain/wording";
import { useAdminRecord } from "@/hooks/admin";
import { Entry, type PartProps } from "./Entry";

function RecordEntry({ entry }: { entry: AdminAction }) {
  const about = [entry.subject?.displayName, entry.detail].filter(Boolean).join(" · ");
  return (
    <Entry
      title={ADMIN_ACTION_LABELS[entry.action]}
      subtitle={`${about}\nBy ${entry.admin.displayName} · ${whenLabel(entry.createdAt)}`}
    >
      {entry.reason ? <Text variant="caption">Reason: {entry.reason}</Text> : null}
    </Entry>
  );
}

export function AdminRecord({ switcher }: PartProps) {
  return (
    <PagedList
      list={useAdminRecord()}
      header={switcher}
      renderItem={(entry) => <RecordEntry entry={entry} />}
      empty={{
        icon: "file-text",
        title: "Nothing recorded yet",
        message: "Everything that an admin does is listed here, with who did it and why.",
      }}
    />
  );
}
