import { notifyManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { dateOf, MINUTE } from "@/domain/time";
import { onClockJump, serverNow } from "@/services/serverClock";

/** The server's time in milliseconds, ticking. */
export function useServerNow(everyMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    // The server's time reaches React the way that its data does, which tests can wrap in act().
    const tick = notifyManager.batchCalls(() => setNow(serverNow()));
    const timer = setInterval(tick, everyMs);
    const unsubscribe = onClockJump(tick);
    // The clock may have jumped since the first render.
    tick();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}

/** Today in San Diego, by the server's clock. */
export const useToday = () => dateOf(useServerNow(MINUTE));
