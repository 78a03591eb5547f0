import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore } from "react";
import type { Message, Thread } from "@/domain/wire/chat";
import { api } from "@/services/api";
import {
  fetchOlder,
  historyQuery,
  listedThread,
  threadQuery,
  trimHistory,
} from "@/services/chat/cache";
import { discardMessage, markRead, useChat } from "@/stores/chat";

const NONE: Message[] = [];

/** A thread, with read marks as far along as any source has them. */
export function useThread(id: string) {
  const readSeq = useChat((chat) => chat.readSeq[id] ?? 0);
  const peerReadSeq = useChat((chat) => chat.peerReadSeq[id] ?? 0);
  const { data, error, refetch } = useQuery({
    ...threadQuery(id),
    initialData: () => listedThread(id),
  });
  const thread: Thread | undefined = data && {
    ...data,
    readSeq: Math.max(data.readSeq, readSeq, listedThread(id)?.readSeq ?? 0),
    peerReadSeq: Math.max(data.peerReadSeq, peerReadSeq),
  };
  return { thread, error, refetch };
}

/** A thread's stored messages, oldest first, and then those still in the outbox. */
export function useMessages(threadId: string) {
  const { data, error, refetch, isSuccess, isFetching } = useQuery(historyQuery(threadId));
  const older = useMutation({ mutationFn: () => fetchOlder(threadId) });
  const queued = useChat((chat) => chat.outgoing).filter((one) => one.threadId === threadId);
  const stored = data ?? NONE;
  const hasOlder = (stored[0]?.seq ?? 1) > 1;

  // A fetch can show that the server has a message whose acknowledgement was lost.
  const isStored = ({ id }: { id: string }) => stored.some((message) => message.id === id);
  useEffect(() => queued.filter(isStored).forEach(({ id }) => discardMessage(id)));
  useEffect(() => () => trimHistory(threadId), [threadId]);

  return {
    stored,
    outgoing: queued.filter((one) => !isStored(one)),
    /** The server has answered, so these are more than what was saved. */
    caughtUp: isSuccess && !isFetching,
    loading: !data && !error,
    error: data ? null : error,
    refetch,
    hasOlder,
    olderFailed: older.isError,
    loadOlder() {
      if (hasOlder && !older.isPending) older.mutate();
    },
  };
}
export type Messages = ReturnType<typeof useMessages>;

/** The first message that was waiting when the thread was opened, if the held ones reach back to it. */
export function useFirstUnread({ peer, readSeq }: Thread, { stored, caughtUp }: Messages) {
  const [readBefore] = useState(readSeq);
  // What comes after catching up arrives in front of the reader.
  const [lastWaiting, setLastWaiting] = useState(Infinity);
  if (caughtUp && lastWaiting === Infinity) setLastWaiting(stored.at(-1)?.seq ?? 0);

  const first = stored.find(({ seq, senderId }) => senderId === peer.id && seq > readBefore);
  if (!first || first.seq > lastWaiting) return undefined;
  return first !== stored[0] || first.seq === readBefore + 1 ? first : undefined;
}

const onFocusChange = (listener: () => void) => focusManager.subscribe(listener);

/** Marks the thread read up to the message on screen, while the app and this screen are in front. */
export function useReading(thread: Thread, onScreen: Message | undefined) {
  const appInFront = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  const watching = useIsFocused() && appInFront;
  useEffect(() => {
    if (watching && onScreen && onScreen.seq > thread.readSeq) markRead(onScreen);
  }, [watching, onScreen, thread.readSeq]);
}

/** The caller's active bookings with one person, soonest first. */
export const useBookingsWith = (peerId: string) =>
  useQuery({
    queryKey: ["bookings", "with", peerId],
    queryFn: async () => (await api("GET /bookings", { query: { peerId } })).items,
    meta: { persist: true },
  }).data;
