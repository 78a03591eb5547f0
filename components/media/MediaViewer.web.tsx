import { lazy, Suspense } from "react";
import type { MediaItem } from "./item";
import type { Viewer, ViewerProps } from "./viewer/Viewer";

// Gestures and video are a large part of the app's code, so a browser fetches them on first use.
const LazyViewer = lazy(async () => ({
  default: (await import("./viewer/Viewer")).Viewer,
})) as typeof Viewer;

export function MediaViewer<Item extends MediaItem>(props: ViewerProps<Item>) {
  return <Suspense>{props.openAt !== null && <LazyViewer {...props} />}</Suspense>;
}
