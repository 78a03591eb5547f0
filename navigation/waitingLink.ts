import { addEventListener, getLinkingURL } from "expo-linking";
import { onSignOut, useSession } from "@/stores/session";

// The navigator exists only once someone is signed in, so a link that comes sooner waits here.
let waiting = getLinkingURL();

addEventListener("url", ({ url }) => {
  if (!useSession.getState().user?.role) waiting = url;
});

onSignOut(() => (waiting = null));

export function takeWaitingLink() {
  const url = waiting;
  waiting = null;
  return url;
}
