import { MIN_BIO_LENGTH, MIN_PORTFOLIO_ITEMS } from "./limits";
import type { Approval, VendorType } from "./people";
import { lengthOf } from "./text";

export const PROFILE_PARTS = [
  "type",
  "bio",
  "rate",
  "beaches",
  "portfolio",
  "availability",
  "payouts",
] as const;
export type ProfilePart = (typeof PROFILE_PARTS)[number];

export interface ProfileFacts {
  type: VendorType | null;
  bio: string;
  hourlyRateCents: number;
  beachIds: readonly string[];
  portfolioCount: number;
  rules: readonly unknown[];
  payoutsEnabled: boolean;
}

const isDone: Record<ProfilePart, (profile: ProfileFacts) => boolean> = {
  type: (profile) => profile.type !== null,
  bio: (profile) => lengthOf(profile.bio) >= MIN_BIO_LENGTH,
  rate: (profile) => profile.hourlyRateCents > 0,
  beaches: (profile) => profile.beachIds.length > 0,
  portfolio: (profile) => profile.portfolioCount >= MIN_PORTFOLIO_ITEMS,
  availability: (profile) => profile.rules.length > 0,
  payouts: (profile) => profile.payoutsEnabled,
};

export const missingParts = (profile: ProfileFacts) =>
  PROFILE_PARTS.filter((part) => !isDone[part](profile));

export const isVisible = (profile: ProfileFacts & { approval: Approval }) =>
  profile.approval === "accepted" && missingParts(profile).length === 0;
