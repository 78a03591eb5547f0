export const ROLES = ["surfer", "vendor", "admin"] as const;
export type Role = (typeof ROLES)[number];

export const SKILL_LEVELS = ["first_timer", "beginner", "intermediate", "advanced"] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

export const VENDOR_TYPES = ["instructor", "photographer", "videographer", "coach"] as const;
export type VendorType = (typeof VENDOR_TYPES)[number];

export const APPROVALS = ["pending", "accepted", "rejected", "suspended"] as const;
export type Approval = (typeof APPROVALS)[number];

export const SKILL_LABELS: Record<SkillLevel, string> = {
  first_timer: "First-timer",
  beginner: "Beginner",
  intermediate: "Intermediate",
  advanced: "Advanced",
};

export const TYPE_LABELS: Record<VendorType, string> = {
  instructor: "Instructor",
  photographer: "Photographer",
  videographer: "Videographer",
  coach: "Coach",
};

export const FORMER_USER = "Former user";

export const suggestedTypes = (level: SkillLevel): VendorType[] =>
  level === "first_timer" || level === "beginner"
    ? ["instructor"]
    : ["photographer", "videographer", "coach"];

export const deliversMedia = (type: VendorType) =>
  type === "photographer" || type === "videographer";

export const offersSeries = (type: VendorType) => type === "instructor";

export const ratingAverage = (starTotal: number, count: number) =>
  count === 0 ? 0 : Math.round((starTotal * 100) / count) / 100;
