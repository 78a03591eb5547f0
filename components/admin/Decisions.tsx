import { Badge, type BadgeTone, Text } from "@/components/ui";
import { SECTIONS } from "@/components/vendor/sections";
import { type Decision, decisionsFor } from "@/domain/approval";
import type { Applicant } from "@/domain/wire/admin";
import { dayLabel } from "@/domain/wording";
import { useDecideVendor } from "@/hooks/admin";
import { type Action, Actions } from "./Actions";

const DECISION_WORDS: Record<Decision, Omit<Action, "question" | "run">> = {
  accept: {
    label: "Accept",
    variant: "primary",
    effect: "Surfers can find and book them once their profile is complete.",
    done: "Vendor accepted",
  },
  reject: {
    label: "Reject",
    variant: "destructive",
    effect: "They see your reason, and can edit their profile and apply again.",
    reasonRequired: true,
    done: "Application rejected",
  },
  suspend: {
    label: "Suspend",
    variant: "destructive",
    effect:
      "They are hidden from surfers and see your reason. Open requests are declined and released. Confirmed bookings and earned payouts stand.",
    done: "Vendor suspended",
  },
  reinstate: {
    label: "Reinstate",
    variant: "primary",
    effect: "Surfers can find and book them again, if their profile is complete.",
    done: "Vendor reinstated",
  },
};

function standing({ approval, visible, appliedAt }: Applicant): { label: string; tone: BadgeTone } {
  if (approval === "pending")
    return { label: `Pending since ${dayLabel(appliedAt)}`, tone: "gold" };
  if (approval === "rejected") return { label: "Rejected", tone: "neutral" };
  if (approval === "suspended") return { label: "Suspended", tone: "error" };
  return visible
    ? { label: "Visible to surfers", tone: "success" }
    : { label: "Accepted, but hidden", tone: "neutral" };
}

export const Standing = ({ vendor }: { vendor: Applicant }) => (
  <>
    <Badge {...standing(vendor)} />
    {vendor.missing.length > 0 && (
      <Text variant="caption" color="muted">
        Still missing: {vendor.missing.map((part) => SECTIONS[part].lack).join(", ")}
      </Text>
    )}
  </>
);

/** What an admin may decide about a vendor now. */
export function Decisions({ vendor: { id, displayName, approval } }: { vendor: Applicant }) {
  const decide = useDecideVendor(id);
  const actions = decisionsFor(approval).map((decision) => ({
    ...DECISION_WORDS[decision],
    question: `${DECISION_WORDS[decision].label} ${displayName}?`,
    run: (reason: string) => decide([decision, reason]),
  }));
  return <Actions actions={actions} about={displayName} />;
}
