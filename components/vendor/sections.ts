import type { IconName } from "@/components/ui";
import type { ProfilePart } from "@/domain/completeness";
import { MIN_BIO_LENGTH, MIN_PORTFOLIO_ITEMS } from "@/domain/limits";
import { shortDollars } from "@/domain/money";
import { TYPE_LABELS } from "@/domain/people";
import type { OwnProfile } from "@/domain/wire/vendors";
import { counted } from "@/domain/wording";

interface Section {
  title: string;
  icon: IconName;
  /** What the checklist asks for while the part is missing. */
  task: string;
  /** The part, in the admin's list of what is missing. */
  lack: string;
  /** What the part holds, once it is done. */
  summary: (profile: OwnProfile) => string;
}

/** Each part of a complete profile is a step of Onboarding, and a page of Edit Profile. */
export const SECTIONS: Record<ProfilePart, Section> = {
  type: {
    title: "Name and service",
    icon: "user",
    task: "Choose what you offer",
    lack: "service",
    summary: ({ displayName, type }) => `${displayName}${type ? ` · ${TYPE_LABELS[type]}` : ""}`,
  },
  bio: {
    title: "About you",
    icon: "align-left",
    task: `Write a bio of ${MIN_BIO_LENGTH} characters or more`,
    lack: "bio",
    summary: ({ included }) => (included ? "Bio and what's included" : "Bio"),
  },
  rate: {
    title: "Rate",
    icon: "dollar-sign",
    task: "Set your hourly rate",
    lack: "rate",
    summary: ({ hourlyRateCents }) => `${shortDollars(hourlyRateCents)} an hour`,
  },
  beaches: {
    title: "Beaches",
    icon: "map-pin",
    task: "Choose at least one beach",
    lack: "beaches",
    summary: ({ beaches: [first, ...more] }) =>
      `${first?.name}${more.length > 0 ? ` and ${more.length} more` : ""}`,
  },
  portfolio: {
    title: "Portfolio",
    icon: "image",
    task: `Add at least ${MIN_PORTFOLIO_ITEMS} photos or videos`,
    lack: "portfolio",
    summary: ({ portfolio }) => counted(portfolio.length, "item"),
  },
  availability: {
    title: "Weekly hours",
    icon: "clock",
    task: "Open some hours for booking",
    lack: "hours",
    summary: ({ rules }) =>
      `${counted(new Set(rules.map((rule) => rule.weekday)).size, "day")} a week`,
  },
  payouts: {
    title: "Payouts",
    icon: "credit-card",
    task: "Connect a payout account",
    lack: "payouts",
    summary: () => "Connected",
  },
};
