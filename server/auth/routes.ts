import { eq } from "drizzle-orm";
import { transact } from "@/server/context";
import { only } from "@/server/db/database";
import { tokens, users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import { done, type Handlers } from "@/server/http/handler";
import { conflict, Refusal } from "@/server/http/refusals";
import { tokenRoom } from "@/server/live/sockets";
import { attachMedia, detachMedia } from "@/server/media/attach";
import { lockUser, named, toUser } from "./people";
import { issueToken } from "./tokens";

const UNNAMED = "New member";

export const authHandlers: Handlers = {
  async "POST /auth/request"({ ctx, body, req }) {
    await ctx.limit("signInsPerAddress", req.ip ?? "");
    await ctx.limit("codesPerEmail", body.email);
    await ctx.codes.send(ctx, body.email);
    return done;
  },

  async "POST /auth/verify"({ ctx, body: { email, code }, req }) {
    await ctx.limit("signInsPerAddress", req.ip ?? "");
    if (!(await ctx.codes.redeem(ctx, email, code))) {
      const message = "That code is wrong or has expired. Check it, or ask for a new one.";
      throw new Refusal(401, "wrong_code", message, { code: message });
    }
    const now = ctx.clock.now();
    const user = only(
      await ctx.db
        .insert(users)
        .values({ email, createdAt: now })
        .onConflictDoUpdate({ target: users.email, set: { deletedAt: null } })
        .returning(),
    );
    return { token: await issueToken(ctx.db, user.id, now), user: toUser(user) };
  },

  async "POST /auth/logout"({ ctx, caller }) {
    await ctx.db.delete(tokens).where(eq(tokens.hash, caller.tokenHash));
    ctx.io.in(tokenRoom(caller.tokenHash)).disconnectSockets(true);
    return done;
  },

  "GET /me": async ({ ctx, caller }) =>
    toUser(only(await ctx.db.select().from(users).where(eq(users.id, caller.id)))),

  "PATCH /me": ({ ctx, caller, body }) =>
    transact(ctx, async (tx) => {
      const user = await lockUser(tx, caller.id);
      const { role, displayName, notify, avatarMediaId } = body;
      if (role && user.role && role !== user.role) {
        throw conflict(
          "role_chosen",
          `This is a ${user.role} account, and a role can't be changed.`,
        );
      }
      if (role === "vendor" && !user.role) {
        await tx.db.insert(vendors).values({ id: user.id, appliedAt: tx.now });
      }
      if (avatarMediaId !== undefined && avatarMediaId !== user.avatarMediaId) {
        if (avatarMediaId) await attachMedia(tx, avatarMediaId, user.id, "avatar");
        if (user.avatarMediaId) await detachMedia(tx, [user.avatarMediaId], "avatar");
      }
      const changes = {
        ...body,
        ...named(displayName ?? (user.displayName || (role ? UNNAMED : ""))),
        notify: { ...user.notify, ...notify },
      };
      tx.changed([user.id], "me", "vendors");
      return toUser(
        only(await tx.db.update(users).set(changes).where(eq(users.id, user.id)).returning()),
      );
    }),
};
