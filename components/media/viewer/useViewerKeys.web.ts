import { useEffect } from "react";

const turns: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function useViewerKeys(turn: (by: number) => void): void {
  useEffect(() => {
    const onKeyDown = (event: KeyboardEvent) => {
      const by = turns[event.key];
      // The seek bar has its own use for arrows, and so does the browser with a modifier held.
      if (!by || event.target instanceof HTMLInputElement || event.altKey || event.metaKey) return;
      event.preventDefault();
      turn(by);
    };
    document.addEventListener("keydown", onKeyDown, true);
    return () => document.removeEventListener("keydown", onKeyDown, true);
  }, [turn]);
}
