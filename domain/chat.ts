export const CLOSURES = ["deleted", "youBlocked", "blocked", "vendorHidden"] as const;
/** Why a thread takes no new messages. */
export type Closure = (typeof CLOSURES)[number];

export const CLOSURE_REASONS: Record<Closure, string> = {
  deleted: "This person has deleted their account.",
  youBlocked: "You blocked this person. Unblock them to send a message.",
  blocked: "This person isn't taking messages from you.",
  vendorHidden: "This chat is closed while the vendor's profile is hidden.",
};

export interface Standing {
  peerDeleted: boolean;
  youBlocked: boolean;
  blocked: boolean;
  /** The vendor is visible, or the pair has a booking. */
  reachable: boolean;
}

export function closureOf(standing: Standing): Closure | null {
  if (standing.peerDeleted) return "deleted";
  if (standing.youBlocked) return "youBlocked";
  if (standing.blocked) return "blocked";
  return standing.reachable ? null : "vendorHidden";
}

/** While someone types, their app says so this often. */
export const TYPING_EVERY_MS = 3000;
