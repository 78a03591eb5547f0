import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";

/** The next `event` on a socket whose payload passes the test. */
export const next = (socket, event, matches = () => true) =>
  new Promise((resolve) => {
    socket.on(event, function listener(payload) {
      if (!matches(payload)) return;
      socket.off(event, listener);
      resolve(payload);
    });
  });

/** One device of a user, connected to a server and talking in one thread. */
export async function device(server, user, threadId) {
  const options = { transports: ["websocket"], forceNew: true, reconnection: false };
  const socket = io(server.url, { ...options, auth: { token: user.token } });
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  await next(socket, "connect");

  /** Gives the acknowledgement. */
  function send(fields) {
    const payload = { id: randomUUID(), threadId, ...fields };
    const acknowledged = next(socket, "message:ack", ({ id }) => id === payload.id);
    socket.emit("message:send", payload);
    return acknowledged;
  }

  return {
    socket,
    send,
    /** Gives the stored message. */
    async say(body, fields = {}) {
      const { message, error } = await send({ body, ...fields });
      if (error) throw new Error(error.message);
      return message;
    },
    read({ id: messageId }) {
      const confirmed = next(socket, "message:read", (mark) => mark.messageId === messageId);
      socket.emit("message:read", { threadId, messageId });
      return confirmed;
    },
    /** Every `event` raised for this device before now. Needs a server from `startTestServer`. */
    async heard(event) {
      await server.broadcastsSent();
      await send({ body: "" });
      return events.filter((one) => one.event === event).map(({ payload }) => payload);
    },
  };
}

/** A thread's messages, oldest first, from every page. */
export async function allMessages(user, threadId) {
  const messages = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await user.get(
      `/threads/${threadId}/messages?limit=100${cursor && `&cursor=${cursor}`}`,
    );
    messages.push(...page.items);
    cursor = page.nextCursor;
  }
  return messages.reverse();
}
