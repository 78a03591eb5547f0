// What the product promises, restated without any of its code, for the model test to hold it to.

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const endOf = (booking) => booking.startAt + booking.durationMin * MINUTE;

/** The booking as the rules see it now, whether or not its timers have run. */
function asOf(booking, now) {
  const { status, createdAt, startAt } = booking;
  if (status === "requested" && now >= Math.min(createdAt + 24 * HOUR, startAt))
    return { ...booking, status: "declined" };
  const autoCompleteAt = endOf(booking) + 12 * HOUR;
  if ((status === "confirmed" || status === "in_progress") && now >= autoCompleteAt) {
    return { ...booking, status: "completed", completedAt: autoCompleteAt };
  }
  return booking;
}

const proposer = ({ status, startAt, proposedStartAt, proposedBy }, now) =>
  status === "confirmed" && now < startAt && now < proposedStartAt ? proposedBy : null;

/** Every `"role action"` that must be allowed now. Anything else must be refused. */
export function allowedActions(stored, now) {
  const booking = asOf(stored, now);
  const { status, startAt, completedAt, disputedAt, reviewed } = booking;
  const by = proposer(booking, now);
  const answerer = by === "surfer" ? "vendor" : "surfer";
  const allowed = {
    requested: ["vendor accept", "vendor decline", "surfer cancel"],
    confirmed: [
      ...(now < startAt ? ["surfer cancel", "surfer reschedule", "vendor reschedule"] : []),
      ...(by
        ? [
            `${answerer} reschedule/accept`,
            `${answerer} reschedule/decline`,
            `${by} reschedule/withdraw`,
          ]
        : []),
      Math.abs(now - startAt) <= 15 * MINUTE && "vendor start",
      now >= endOf(booking) && "vendor complete",
      now >= startAt + 15 * MINUTE && "surfer dispute",
      "vendor cancel",
      "admin cancel",
    ],
    in_progress: [now >= startAt && "vendor complete", "vendor cancel", "admin cancel"],
    completed: [
      !reviewed && "surfer review",
      !disputedAt && now < completedAt + 72 * HOUR && "surfer dispute",
    ],
    disputed: ["admin refund", "admin dismiss"],
  };
  return (allowed[status] ?? []).filter(Boolean);
}

/** The processor calls that must follow a capture, once this action is taken; undefined if it changes nothing. */
export function moneyAfter(booking, who, action, now, vendorAtFault) {
  if (!["cancel", "refund"].includes(action) || booking.status === "requested") return undefined;
  const total = booking.priceCents + booking.feeCents;
  const late = who === "surfer" && booking.startAt - now < 24 * HOUR;
  if (!late || vendorAtFault || proposer(booking, now) === "vendor") return [`refund ${total}`];
  return [`refund ${total - (total >> 1)}`, `payout ${booking.priceCents >> 1}`];
}
