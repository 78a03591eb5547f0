import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { serverUrl } from "./serverUrl";

const PROBE_TIMEOUT_MS = 8000;
const PROBE_AGAIN_MS = 2500;

// "Online" means that the server answers, so the library's own guess is switched off.
onlineManager.setEventListener(() => undefined);

let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function setReachable(reachable: boolean) {
  clearTimeout(nextProbe);
  onlineManager.setOnline(reachable);
  if (!reachable) nextProbe = setTimeout(checkConnection, PROBE_AGAIN_MS);
}

/** Asks whether the server answers, and keeps asking for as long as it does not. */
export async function checkConnection() {
  if (probing) return;
  probing = true;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PROBE_TIMEOUT_MS);
  // A proxy or a Wi-Fi sign-in page can answer too, but only our server stamps its time.
  const reachable = await fetch(serverUrl("/health"), { signal: abort.signal }).then(
    (reply) => reply.ok && reply.headers.has("X-Server-Time"),
    () => false,
  );
  clearTimeout(timer);
  probing = false;
  setReachable(reachable);
}

/** Follows the device's network, and whether the app is in front. */
export function watchDevice() {
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) setReachable(false);
    else void checkConnection();
  });
  const focus = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => {
    network.remove();
    focus.remove();
    clearTimeout(nextProbe);
  };
}
