import { Badge, type BadgeTone, type IconName } from "@/components/ui";
import type { Status } from "@/domain/lifecycle/state";

export const statusLooks = {
  requested: { label: "Requested", tone: "gold", icon: "clock" },
  confirmed: { label: "Confirmed", tone: "success", icon: "check" },
  in_progress: { label: "In progress", tone: "success", icon: "activity" },
  completed: { label: "Completed", tone: "neutral", icon: "check-circle" },
  disputed: { label: "Disputed", tone: "error", icon: "flag" },
  refunded: { label: "Refunded", tone: "neutral", icon: "corner-up-left" },
  declined: { label: "Declined", tone: "error", icon: "slash" },
  cancelled: { label: "Cancelled", tone: "error", icon: "x" },
} as const satisfies Record<Status, { label: string; tone: BadgeTone; icon: IconName }>;

export const StatusBadge = ({ status }: { status: Status }) => <Badge {...statusLooks[status]} />;
