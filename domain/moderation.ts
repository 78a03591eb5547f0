/** What can be reported, as people would call it. */
export const REPORT_LABELS = {
  profile: "profile",
  portfolio_item: "portfolio item",
  review: "review",
  message: "message",
  thread: "conversation",
  user: "person",
} as const;
export type ReportKind = keyof typeof REPORT_LABELS;
export const REPORT_KINDS = Object.keys(REPORT_LABELS) as [ReportKind, ...ReportKind[]];

/** Everything that an admin can do, as the record words it. */
export const ADMIN_ACTION_LABELS = {
  vendor_accepted: "Accepted a vendor",
  vendor_rejected: "Rejected a vendor",
  vendor_suspended: "Suspended a vendor",
  vendor_reinstated: "Reinstated a vendor",
  booking_refunded: "Refunded a dispute",
  dispute_dismissed: "Returned a dispute to completed",
  booking_cancelled: "Cancelled a booking",
  content_removed: "Removed reported content",
  report_dismissed: "Dismissed a report",
  beach_added: "Added a beach",
  beach_edited: "Edited a beach",
  beach_retired: "Retired a beach",
  beach_restored: "Restored a beach",
  payment_retried: "Retried a payment",
} as const;
export type AdminActionKind = keyof typeof ADMIN_ACTION_LABELS;
