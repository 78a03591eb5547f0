import type { Socket } from "socket.io-client";
import type { MessageSend } from "@/domain/wire/chat";
import type { ClientEvents, MessageAck, ServerEvents } from "@/domain/wire/events";

/** What the outbox needs of a connection. */
export interface Transport {
  /** May be wrong: a dead connection can look open for most of a minute. */
  looksConnected(): boolean;
  send(message: MessageSend): void;
  /** Returns the function that stops listening. */
  listen(listeners: { ack: (ack: MessageAck) => void; connect: () => void }): () => void;
  /** Drops a connection that has stopped answering, and opens another. */
  reopen(): void;
}

export const socketTransport = (socket: Socket<ServerEvents, ClientEvents>): Transport => ({
  looksConnected: () => socket.connected,
  send: (message) => void socket.emit("message:send", message),
  listen({ ack, connect }) {
    socket.on("message:ack", ack).on("connect", connect);
    return () => void socket.off("message:ack", ack).off("connect", connect);
  },
  reopen() {
    if (!socket.connected) return;
    socket.disconnect();
    socket.connect();
  },
});
