import type { ComponentType } from "react";
import type { EmptyStateProps } from "@/components/ui/EmptyState";
import type { QueueCounts } from "@/domain/wire/admin";
import type { AdminItems, AdminList } from "@/hooks/admin";
import { ApplicantEntry } from "./ApplicantEntry";
import { AddBeach, BeachEntry } from "./BeachEntry";
import { BookingEntry } from "./BookingEntry";
import { PaymentEntry } from "./PaymentEntry";
import { RecordEntry } from "./RecordEntry";
import { ReportEntry } from "./ReportEntry";

interface Part<Item> {
  Entry: ComponentType<{ item: Item }>;
  empty: EmptyStateProps;
  /** Which count of waiting work its chip shows. */
  queue?: keyof QueueCounts;
  /** The label of its search field, if it has one. */
  search?: string;
  /** Sits above the list. */
  Tool?: ComponentType;
}

/** The console's parts, in the order of their chips. */
export const PARTS: { [List in AdminList]: Part<AdminItems[List]> } = {
  Pending: {
    Entry: ApplicantEntry,
    queue: "vendors",
    empty: {
      icon: "user-check",
      title: "No applications waiting",
      message: "New vendors appear here when they sign up.",
    },
  },
  Disputes: {
    Entry: BookingEntry,
    queue: "disputes",
    empty: {
      icon: "check-circle",
      title: "No open disputes",
      message: "A disputed booking waits here, with its payout held, until you rule on it.",
    },
  },
  Reports: {
    Entry: ReportEntry,
    queue: "reports",
    empty: {
      icon: "flag",
      title: "No open reports",
      message: "Profiles, pictures, reviews and messages that people report appear here.",
    },
  },
  Payments: {
    Entry: PaymentEntry,
    queue: "payments",
    empty: {
      icon: "credit-card",
      title: "No stuck payments",
      message: "Whatever the processor refuses or leaves unanswered appears here.",
    },
  },
  Vendors: {
    Entry: ApplicantEntry,
    search: "Search by name or email",
    empty: { icon: "users", title: "No vendors yet", message: "They appear once they sign up." },
  },
  Bookings: {
    Entry: BookingEntry,
    search: "Name, email or booking id",
    empty: { icon: "calendar", title: "No bookings yet", message: "They appear once paid for." },
  },
  Beaches: {
    Entry: BeachEntry,
    Tool: AddBeach,
    empty: { icon: "map-pin", title: "No beaches", message: "Add one for vendors to choose." },
  },
  Record: {
    Entry: RecordEntry,
    empty: {
      icon: "file-text",
      title: "Nothing recorded yet",
      message: "Everything that an admin does is listed here, with who did it and why.",
    },
  },
};
