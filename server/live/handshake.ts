import { authenticate, bearerOf } from "@/server/auth/tokens";
import type { Context } from "@/server/context";
import { toRefusal } from "@/server/http/refusals";
import { tokenRoom, userRoom } from "./sockets";

/** Lets in signed-in sockets only, each into its user's room and its sign-in's. */
export function guardSockets(ctx: Context) {
  ctx.io.use((socket, next) => {
    const { auth, headers } = socket.handshake;
    const token: unknown = auth.token ?? bearerOf(headers.authorization);
    authenticate(ctx, typeof token === "string" ? token : undefined).then(
      (caller) => {
        socket.data.caller = caller;
        next();
      },
      (error: unknown) => {
        const { status, code, message } = toRefusal(error, ctx.log);
        next(Object.assign(new Error(message), { data: { status, code } }));
      },
    );
  });
  ctx.io.on("connection", (socket) => {
    const { id, tokenHash } = socket.data.caller;
    void socket.join([userRoom(id), tokenRoom(tokenHash)]);
  });
}
