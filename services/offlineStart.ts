import { Platform } from "react-native";

/** Lets the web app start without its server. A phone carries its own code, and needs nothing. */
export function allowOfflineStart() {
  if (Platform.OS !== "web") return;
  // Browsers offer this only over HTTPS or on localhost. Elsewhere the app needs the server to start.
  navigator.serviceWorker?.register("/offline-worker.js").catch(() => undefined);
}
