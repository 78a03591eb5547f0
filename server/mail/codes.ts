import { CODE_LIFE_MIN } from "@/domain/limits";
import { type CodeCourier, oneTimeCodes } from "@/server/auth/codes";
import { badField, Refusal } from "@/server/http/refusals";
import type { Log } from "@/server/log";
import { describeMailError, isBadAddress, type Mailer } from "./mailer";

const letterWith = (code: string) => ({
  subject: `${code} is your Lineup code`,
  text: [
    `Your Lineup sign-in code is ${code}. It works once, for ${CODE_LIFE_MIN} minutes.`,
    "Nobody from Lineup will ever ask you for it. If you didn't ask to sign in, ignore this email.",
  ].join("\n\n"),
});

/** Sign-in codes by email. Nothing here looks at accounts, so no reply can reveal one. */
export function mailedCodes(mail: Mailer, log: Log): CodeCourier {
  const codes = oneTimeCodes((email, code) =>
    mail(email, letterWith(code)).catch((error: unknown) => {
      log.warn(describeMailError(error), "could not mail a sign-in code");
      throw isBadAddress(error)
        ? badField("email", "We can't deliver to that address. Check it and try again.")
        : new Refusal(503, "mail_unavailable", "We couldn't send your code. Try again shortly.");
    }),
  );
  return {
    ...codes,
    async send(ctx, email) {
      // Each new code brings new guesses, so a patient guesser needs a limit over the whole day.
      await ctx.limit("mailedCodes", email);
      await codes.send(ctx, email);
    },
  };
}
