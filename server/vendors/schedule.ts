import { BLACKOUT_DAYS_AHEAD } from "@/domain/schedule";
import { addDays, dateOf } from "@/domain/time";
import { mergeWindows } from "@/domain/weeklyHours";
import type { Handlers } from "@/server/http/handler";
import { badField } from "@/server/http/refusals";
import { changeOwnProfile } from "./ownProfile";

export const scheduleHandlers: Handlers = {
  "PUT /vendors/me/availability": ({ ctx, caller, body }) =>
    changeOwnProfile(ctx, caller, () => ({ rules: mergeWindows(body.rules) })),

  "PUT /vendors/me/blackouts/:date": ({ ctx, caller, params: { date } }) =>
    changeOwnProfile(ctx, caller, ({ blackouts }, { now }) => {
      const today = dateOf(now);
      if (date < today || date > addDays(today, BLACKOUT_DAYS_AHEAD)) {
        throw badField("date", `Choose a date from today to ${BLACKOUT_DAYS_AHEAD} days ahead.`);
      }
      // Dates that have passed are dropped here, which keeps the list short.
      const ahead = blackouts.filter((each) => each >= today);
      return { blackouts: [...new Set([...ahead, date])].sort() };
    }),

  "DELETE /vendors/me/blackouts/:date": ({ ctx, caller, params: { date } }) =>
    changeOwnProfile(ctx, caller, ({ blackouts }) => ({
      blackouts: blackouts.filter((each) => each !== date),
    })),
};
