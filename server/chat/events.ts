import { type Message, MessageRead, MessageSend, Typing } from "@/domain/wire/chat";
import type { EventError } from "@/domain/wire/events";
import { authenticate, bearerOf } from "@/server/auth/tokens";
import { type Context, transact } from "@/server/context";
import { badField, parse, Refusal, toRefusal } from "@/server/http/refusals";
import { userRoom, type UserSocket } from "@/server/live/sockets";
import { mediaIdIn } from "@/server/media/links";
import { storeMessage } from "./messages";
import { markRead } from "./reading";
import { type Member, memberOf, requireOpen } from "./threads";
import { toMessage } from "./views";

const MAX_WAITING_EVENTS = 2000;

/** The id to acknowledge, as the sender wrote it, however bad the rest is. */
function idIn(payload: unknown) {
  const { id } = Object(payload) as { id?: unknown };
  return typeof id === "string" ? id : null;
}

function serveSocket(ctx: Context, socket: UserSocket) {
  const { auth, headers } = socket.handshake;
  const token: string | undefined = auth.token ?? bearerOf(headers.authorization);
  let lastTurn: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  /** Runs one socket's events in the order sent, each under a sign-in that still holds. */
  function inTurn<Result>(work: (member: Member) => Promise<Result>): Promise<Result> {
    if (waiting >= MAX_WAITING_EVENTS) {
      throw new Refusal(429, "too_fast", `At most ${MAX_WAITING_EVENTS} events can wait at once.`);
    }
    waiting += 1;
    const turn = lastTurn.then(async () => work(memberOf(await authenticate(ctx, token))));
    lastTurn = turn.catch(() => undefined).then(() => (waiting -= 1));
    return turn;
  }

  function refuse(thrown: unknown, reply: (error: EventError) => void) {
    const { status, body } = toRefusal(thrown, ctx.log);
    reply({ ...body.error, status });
    if (status === 401) socket.disconnect();
  }

  async function send(payload: unknown): Promise<Message> {
    const { id, threadId, body, imageUrl } = parse(MessageSend, payload);
    const mediaId = imageUrl ? mediaIdIn(imageUrl) : undefined;
    if (imageUrl && !mediaId)
      throw badField("imageUrl", "Use the url of a picture that you uploaded.");
    return inTurn(async ({ id: senderId }) => {
      await ctx.limit("messages", senderId);
      const { row, picture, peerId, isNew } = await transact(ctx, (tx) =>
        storeMessage(tx, { id, threadId, senderId, body: body ?? "", mediaId }),
      );
      const message = toMessage(ctx, row, picture);
      if (isNew) socket.to([peerId, senderId].map(userRoom)).emit("message:new", message);
      return message;
    });
  }

  async function read(payload: unknown) {
    const upTo = parse(MessageRead, payload);
    await inTurn(async ({ id: readerId }) => {
      const { seq, peerId, moved } = await transact(ctx, (tx) => markRead(tx, readerId, upTo));
      // The reader's own copy is also its acknowledgement.
      const audience = moved ? ctx.io.to([peerId, readerId].map(userRoom)) : socket;
      audience.emit("message:read", { ...upTo, readerId, seq });
    });
  }

  async function type(payload: unknown) {
    const typing = parse(Typing, payload);
    await inTurn(async (member) => {
      const peerId = await requireOpen(ctx.db, member, typing.threadId);
      ctx.io.to(userRoom(peerId)).emit("typing", typing);
    });
  }

  const refuseEvent = (event: string) => (thrown: unknown) =>
    refuse(thrown, (error) => socket.emit("refused", { event, error }));

  socket.on("message:send", (payload) => {
    const id = idIn(payload);
    send(payload).then(
      (message) => socket.emit("message:ack", { id: id ?? message.id, message }),
      (thrown: unknown) => refuse(thrown, (error) => socket.emit("message:ack", { id, error })),
    );
  });
  socket.on("message:read", (payload) => void read(payload).catch(refuseEvent("message:read")));
  socket.on("typing", (payload) => void type(payload).catch(refuseEvent("typing")));
}

export function serveChat(ctx: Context) {
  ctx.io.on("connection", (socket) => serveSocket(ctx, socket));
}
