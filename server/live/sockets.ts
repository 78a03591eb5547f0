import { createAdapter } from "@socket.io/postgres-adapter";
import { type DefaultEventsMap, Server, type Socket } from "socket.io";
import { MAX_JSON_BYTES } from "@/domain/limits";
import type { ClientEvents, ServerEvents, Topic } from "@/domain/wire/events";
import type { Caller } from "@/server/auth/tokens";
import type { Database } from "@/server/db/database";
import { describeError, type Log } from "@/server/log";

type SocketData = { caller: Caller };
export type Sockets = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type UserSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export const userRoom = (userId: string) => `user:${userId}`;
export const tokenRoom = (tokenHash: string) => `token:${tokenHash}`;

export function createSockets({ pool }: Database, log: Log): Sockets {
  const errorHandler = (error: Error) => log.warn(describeError(error), "socket adapter");
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    adapter: pool && createAdapter(pool, { errorHandler }),
  });
}

export const announce = (io: Sockets, userId: string, topics: Topic[]) =>
  io.to(userRoom(userId)).emit("changed", { topics });
