import { eq, lte } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { NOTIFICATION_KINDS, wantsAlert } from "@/domain/notifications";
import { DAY, HOUR, MINUTE } from "@/domain/time";
import { type Context, transact } from "@/server/context";
import { bookings } from "@/server/db/schema/bookings";
import { notifications } from "@/server/db/schema/notifications";
import { users } from "@/server/db/schema/users";
import type { DueWork } from "@/server/jobs/runner";
import { titleWithName } from "@/server/notifications/notify";
import { describeMailError, isBadAddress, type Letter, type Mailer } from "./mailer";

const BATCH = 5;

const LINKS = {
  booking: { label: "See the booking", path: (id: string) => `/booking/${id}` },
  thread: { label: "Open the chat", path: (id: string) => `/chat/${id}` },
  profile: { label: "See your profile", path: () => "/profile" },
};

const retryDelay = (tries: number) => Math.min(2 ** (tries + 1) * MINUTE, HOUR);

const about = alias(users, "about");

/** Takes a batch and books its next try first, so that a crash or a failure needs no other step. */
const claim = (ctx: Context) =>
  transact(ctx, async ({ db, now }) => {
    const batch = await db
      .select({
        notice: notifications,
        email: users.email,
        toggles: users.notify,
        aboutName: about.displayName,
        booking: { status: bookings.status, startAt: bookings.startAt },
      })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .leftJoin(about, eq(about.id, notifications.aboutId))
      .leftJoin(bookings, eq(bookings.id, notifications.refId))
      .where(lte(notifications.mailAt, now))
      .orderBy(notifications.mailAt, notifications.seq)
      .limit(BATCH)
      .for("no key update", { of: notifications, skipLocked: true });
    for (const { notice } of batch) {
      await db
        .update(notifications)
        .set({ mailAt: now + retryDelay(notice.mailTries), mailTries: notice.mailTries + 1 })
        .where(eq(notifications.id, notice.id));
    }
    return batch;
  });
type Claimed = Awaited<ReturnType<typeof claim>>[number];

function isWorthSending({ notice, toggles, booking }: Claimed, now: number) {
  if (notice.read || notice.createdAt + DAY <= now) return false;
  if (notice.kind === "session_reminder") {
    if (booking?.status !== "confirmed" || booking.startAt <= now) return false;
  }
  return toggles.email && wantsAlert(toggles, notice.kind);
}

function letterFor({ notice, aboutName }: Claimed, publicUrl: string): Letter {
  const { label, path } = LINKS[NOTIFICATION_KINDS[notice.kind].opens];
  const title = titleWithName(notice.title, aboutName);
  return {
    subject: title,
    messageId: `<${notice.id}@${new URL(publicUrl).hostname}>`,
    text: [
      title,
      notice.body,
      `${label}: ${publicUrl}${path(notice.refId)}`,
      `Choose which emails Lineup sends you: ${publicUrl}/account`,
    ].join("\n\n"),
  };
}

/** With no push service a closed app hears nothing, so unread notifications go out by email too. */
export function notificationMail(mail: Mailer, publicUrl: string): DueWork {
  async function deliver(ctx: Context, claimed: Claimed) {
    const { notice, email } = claimed;
    try {
      if (email && isWorthSending(claimed, ctx.clock.now())) {
        await mail(email, letterFor(claimed, publicUrl));
      }
    } catch (error) {
      ctx.log.warn({ ...describeMailError(error), id: notice.id }, "could not mail a notification");
      if (!isBadAddress(error)) return;
    }
    await ctx.db.update(notifications).set({ mailAt: null }).where(eq(notifications.id, notice.id));
  }

  return {
    name: "notification mail",
    everyMs: 5000,
    async run(ctx) {
      const batch = await claim(ctx);
      await Promise.all(batch.map((claimed) => deliver(ctx, claimed)));
      return batch.length;
    },
  };
}
