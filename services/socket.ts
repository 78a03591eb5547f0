import { onlineManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";
import type { ClientEvents, ServerEvents } from "@/domain/wire/events";
import { currentToken } from "./api";
import { checkConnection } from "./connection";
import { refetch, refetchTopics } from "./queryClient";
import { serverOrigin } from "./serverUrl";

const RETRY_REFUSED_MS = 5000;

/** The app's one connection. It is open while someone is signed in and the server answers. */
export const socket: Socket<ServerEvents, ClientEvents> = io(serverOrigin, {
  autoConnect: false,
  // Long polling would need sticky sessions behind a load balancer.
  transports: ["websocket"],
  auth: (send) => send({ token: currentToken() }),
});

/** Opens the socket and keeps every screen current. Returns the function that closes it. */
export function goLive() {
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Any change may have been missed while the socket was closed.
  const catchUp = () => void refetch();
  const follow: ServerEvents["changed"] = ({ topics }) => void refetchTopics(topics);
  const recover = (reason: unknown) => {
    if (reason === "io client disconnect") return;
    if (socket.active) return void checkConnection();
    // The server turned us away. If the sign-in has ended, this fetch gets the 401 that says so.
    void refetchTopics(["me"]);
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), RETRY_REFUSED_MS);
  };

  socket.on("connect", catchUp).on("changed", follow);
  socket.on("disconnect", recover).on("connect_error", recover);
  // A socket can look connected long after the network has gone, so an outage closes it.
  const unsubscribe = onlineManager.subscribe((online) =>
    online ? socket.connect() : socket.disconnect(),
  );
  socket.connect();

  return () => {
    clearTimeout(retry);
    unsubscribe();
    socket.off("connect", catchUp).off("changed", follow);
    socket.off("disconnect", recover).off("connect_error", recover);
    socket.disconnect();
  };
}
