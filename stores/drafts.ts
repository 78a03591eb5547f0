import { create } from "zustand";
import type { KeyValueStorage } from "@/services/chat/savedOutbox";

const KEY = "drafts";

/** Text that is typed and not yet sent, by thread id. */
export const useDrafts = create<Record<string, string>>(() => ({}));

export function setDraft(threadId: string, text: string) {
  const { [threadId]: _old, ...others } = useDrafts.getState();
  useDrafts.setState(text === "" ? others : { ...others, [threadId]: text }, true);
}

/** Loads the saved drafts and keeps saving them. Returns the function that stops. */
export function restoreDrafts(storage: KeyValueStorage) {
  let stopped = false;
  // Without storage, a draft lasts until the app closes.
  const ignore = () => undefined;
  storage
    .getItem(KEY)
    .then((saved) => {
      if (saved && !stopped) useDrafts.setState((typed) => ({ ...JSON.parse(saved), ...typed }));
    })
    .catch(ignore);
  const unsubscribe = useDrafts.subscribe((drafts) =>
    storage.setItem(KEY, JSON.stringify(drafts)).catch(ignore),
  );
  return () => {
    stopped = true;
    unsubscribe();
    useDrafts.setState({}, true);
  };
}
