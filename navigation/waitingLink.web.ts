import { onSignOut, useSession } from "@/stores/session";

// In a browser the link waits in the address bar. An expired sign-in returns to it, but whoever
// signs in after a deliberate sign-out starts afresh.
onSignOut(() => {
  if (useSession.getState().ended === "signedOut") window.history.replaceState(null, "", "/");
});

export const takeWaitingLink = () => null;
