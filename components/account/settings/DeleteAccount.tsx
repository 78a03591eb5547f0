import { useState } from "react";
import { Button, OfflineNotice, Row, RowGroup, Sheet, SwitchRow, Text } from "@/components/ui";
import { FORMER_USER, type Role } from "@/domain/people";
import { deleteAccount } from "@/hooks/account";
import { useMe } from "@/hooks/session";
import { confirm } from "@/stores/dialog";

const WHAT_HAPPENS: Record<Role, string[]> = {
  surfer: [
    "Your name, email, pictures, notes and messages are erased, and you are signed out everywhere.",
    "Open requests are released. Refunds that you are due still arrive. Save any photos and clips that were delivered to you first.",
    `Your reviews stay, under “${FORMER_USER}”.`,
  ],
  vendor: [
    "Your name, email, profile, portfolio and messages are erased, and you are signed out everywhere.",
    "Open requests are declined. Payouts that you have earned still arrive, and surfers keep the media that you delivered.",
  ],
  admin: [
    "Your name, email and picture are erased, and you are signed out everywhere.",
    `What you did stays in the record, under “${FORMER_USER}”.`,
  ],
};

/** A row that asks twice: first with what will happen, then for a last word. */
export function DeleteAccount() {
  const role = useMe().role ?? "surfer";
  const [open, setOpen] = useState(false);
  const [eraseReviews, setEraseReviews] = useState(false);

  const askAgain = () =>
    confirm({
      title: "Delete your account for good?",
      message: "This can't be undone.",
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
      destructive: true,
      action: () => deleteAccount({ eraseReviews }),
    });

  return (
    <>
      <Row destructive icon="trash-2" title="Delete account" onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title="Delete account"
        onClose={() => setOpen(false)}
        footer={<Button needsNetwork variant="destructive" label="Continue" onPress={askAgain} />}
      >
        {WHAT_HAPPENS[role].map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        {role === "surfer" && (
          <RowGroup>
            <SwitchRow
              title="Erase the text of my reviews"
              subtitle="The stars stay."
              value={eraseReviews}
              onChange={setEraseReviews}
            />
          </RowGroup>
        )}
        <OfflineNotice to="delete your account" />
      </Sheet>
    </>
  );
}
