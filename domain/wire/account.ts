import { z } from "zod";
import { MAX_LENGTH } from "@/domain/limits";
import { ROLES, SKILL_LEVELS } from "@/domain/people";
import { emailProblem, normalEmail } from "@/domain/text";
import { Done, Id, Instant, obeying, Person, requiredText } from "./common";
import type { RouteTable } from "./route";

const Email = z.string().superRefine(obeying(emailProblem)).transform(normalEmail);

const Toggles = z.object({
  bookings: z.boolean(),
  reminders: z.boolean(),
  messages: z.boolean(),
  reviews: z.boolean(),
  email: z.boolean(),
});

export const User = Person.extend({
  email: z.string(),
  role: z.enum(ROLES).nullable(),
  skillLevel: z.enum(SKILL_LEVELS).nullable(),
  notify: Toggles,
  pushTokens: z.array(z.string()),
  createdAt: Instant,
});
export type User = z.infer<typeof User>;

export const accountRoutes = {
  "POST /auth/request": {
    summary: "Send a sign-in code",
    access: "public",
    body: z.object({ email: Email }),
    response: Done,
  },
  "POST /auth/verify": {
    summary: "Trade a sign-in code for a bearer token",
    access: "public",
    body: z.object({
      email: Email,
      code: z
        .string()
        .max(100)
        .transform((code) => code.replace(/[\s-]/g, "")),
    }),
    response: z.object({ token: z.string(), user: User }),
  },
  "POST /auth/logout": { summary: "End this sign-in", access: "signedIn", response: Done },
  "GET /me": { summary: "The signed-in user", access: "signedIn", response: User },
  "PATCH /me": {
    summary: "Choose a role, once, or change personal settings",
    access: "signedIn",
    body: z
      .object({
        role: z.enum(["surfer", "vendor"], { error: "Choose surfer or vendor." }),
        displayName: requiredText(MAX_LENGTH.displayName).transform((name) =>
          name.replace(/\s+/g, " "),
        ),
        skillLevel: z.enum(SKILL_LEVELS).nullable(),
        avatarMediaId: Id.nullable(),
        notify: Toggles.partial(),
        pushTokens: z.array(requiredText(300)).max(10),
      })
      .partial(),
    response: User,
  },
} satisfies RouteTable;
