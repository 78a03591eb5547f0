import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useOnLeave } from "@/hooks/leaving";
import { toast } from "@/stores/toast";
import type { MediaItem } from "./item";
import type { Viewer, ViewerProps } from "./viewer/Viewer";

const FETCH_AHEAD_MS = 2000;

/** Gestures and video are much of the app's code, so a browser waits until there is media to open. */
export function MediaViewer<Item extends MediaItem>(props: ViewerProps<Item>) {
  const { items, openAt, onClose } = props;
  const open = openAt !== null;
  const [code, setCode] = useState<{ Viewer: typeof Viewer }>();
  const needed = !code && items.length > 0;

  const giveUp = useEffectEvent(() => {
    if (!open) return;
    toast("That couldn't be opened. Check your connection, or reload the page.", "error");
    onClose();
  });
  useEffect(() => {
    if (!needed) return;
    const fetchCode = () => import("./viewer/Viewer").then(setCode, () => giveUp());
    const timer = setTimeout(fetchCode, open ? 0 : FETCH_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [needed, open]);

  // The browser's Back closes the viewer, as Android's does.
  usePreventRemove(open, onClose);
  useOnLeave(onClose);

  return code ? <code.Viewer {...props} /> : null;
}
