import type { Approval } from "./people";

/** What an admin can decide about a vendor, and from which standing. */
export const DECISIONS = {
  accept: { from: ["pending", "rejected"], to: "accepted" },
  reject: { from: ["pending"], to: "rejected" },
  suspend: { from: ["accepted"], to: "suspended" },
  reinstate: { from: ["suspended"], to: "accepted" },
} as const satisfies Record<string, { from: Approval[]; to: Approval }>;
export type Decision = keyof typeof DECISIONS;

export const decisionsFor = (approval: Approval) =>
  (Object.keys(DECISIONS) as Decision[]).filter((decision) =>
    DECISIONS[decision].from.some((from) => from === approval),
  );
