import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { FEE_PERCENT } from "@/domain/money";
import type { Context } from "@/server/context";
import type { Handlers } from "@/server/http/handler";
import { plainPage } from "@/server/http/page";

const PAGES = {
  terms: {
    title: "Terms of use",
    paragraphs: [
      "Lineup lets surfers book and pay independent instructors, photographers, videographers and coaches in San Diego. Vendors provide the sessions; Lineup handles bookings and payments. You must be 18 or older to hold an account.",
      `You pay the vendor's price plus a ${FEE_PERCENT}% fee. Your card is authorized when you book and charged when the vendor accepts. If they decline, or don't answer within 24 hours, you pay nothing.`,
      "Cancel a confirmed session 24 hours or more before it starts and you get everything back. Later, you get half. If the vendor cancels, you get everything back.",
      "You can dispute a session for 72 hours after it is completed. An admin then decides whether to refund it. Vendors are paid once that time has passed.",
      "Surfing is dangerous. Judge the conditions and your own ability, and follow the lifeguards. Tide and daylight times are predictions.",
      "Post only what you have the right to post. Harassment, fraud and unlawful or sexual content are not allowed. You can report or block anyone, and we may remove content and suspend vendors.",
    ],
  },
  privacy: {
    title: "Privacy policy",
    paragraphs: [
      "We keep your email, name, picture and skill level, with your bookings, messages, reviews and uploads, and use them only to run Lineup. The app has no advertising or trackers, and never reads your location.",
      "Other users see your name, picture and reviews, and the vendors you book see your skill level. Vendors' profiles are shown to surfers. Your email is shown only to admins.",
      "A chat is seen by its two people. If one of them reports it, admins read what was reported. Admins also see bookings, and the media delivered for a disputed one.",
      "Card and bank details go to our payment processor and never reach Lineup. Location data is stripped from the photos and videos that you upload.",
      "You can delete your account under Account. That erases your name, email, pictures, profile, notes and messages. Records of payments and your ratings stay under “Former user”, and you choose whether the text of your reviews goes too. Media that you delivered stays with the surfer who paid for it.",
    ],
  },
};

const fileOf = (name: string) => `${name}.html`;

/** The files in DATA_DIR that can replace our pages. */
export const LEGAL_FILES = Object.keys(PAGES).map(fileOf);

/** The operator's own page, read afresh each time, or else ours. */
async function legalPage({ settings }: Context, name: keyof typeof PAGES) {
  try {
    return await readFile(join(settings.dataDir, fileOf(name)), "utf8");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
    const { title, paragraphs } = PAGES[name];
    const contact = `Questions? Write to ${settings.supportEmail}.`;
    return plainPage({ title, paragraphs: [...paragraphs, contact] });
  }
}

export const legalHandlers: Handlers = {
  "GET /legal/terms": ({ ctx }) => legalPage(ctx, "terms"),
  "GET /legal/privacy": ({ ctx }) => legalPage(ctx, "privacy"),
};
