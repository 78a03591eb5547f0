import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import type { Thread } from "@/domain/wire/chat";
import { api } from "@/services/api";
import { listKey, saveRecentThreads, threadKey } from "@/services/chat/cache";
import { queryClient } from "@/services/queryClient";
import { startChat, useChat } from "@/stores/chat";
import { usePagedQuery, useWrite } from "./query";
import { useMe } from "./session";

/** A thread read on this device shows as read before the server has heard. */
const withReading = (thread: Thread, readSeq = 0): Thread =>
  readSeq >= (thread.lastMessage?.seq ?? 0) ? { ...thread, unreadCount: 0 } : thread;

export function useThreads(q = "") {
  const { role } = useMe();
  const readSeq = useChat((chat) => chat.readSeq);
  const list = usePagedQuery({
    queryKey: [...listKey, q],
    fetchPage: (cursor) => api("GET /threads", { query: { q, cursor } }),
    persist: q === "",
    keepPrevious: true,
    enabled: role !== "admin",
  });
  const items = list.items.map((thread) => withReading(thread, readSeq[thread.id]));
  const unreadIn = (threads: Thread[]) => threads.reduce((sum, one) => sum + one.unreadCount, 0);
  const readHere = unreadIn(list.items) - unreadIn(items);
  return { ...list, items, unreadCount: (list.firstPage?.unreadCount ?? 0) - readHere };
}

export const useUnreadMessages = () => useThreads().unreadCount;

/** Runs the outbox and keeps chats current, for as long as someone is signed in. */
export function useLiveChat() {
  const { id } = useMe();
  const { firstPage } = useThreads();
  useEffect(() => startChat(id), [id]);
  useEffect(() => saveRecentThreads(firstPage?.items ?? []), [firstPage]);
}

export type ThreadSource = { vendorId: string } | { bookingId: string };

/** `open` finds or makes the pair's thread and shows it. */
export function useOpenThread() {
  const navigation = useNavigation();
  const { items } = useThreads();
  const show = (threadId: string) => navigation.navigate("ChatThread", { threadId }, { pop: true });
  const { mutate, isPending } = useWrite((body: ThreadSource) => api("POST /threads", { body }), {
    onSuccess: (thread) => {
      queryClient.setQueryData(threadKey(thread.id), thread);
      show(thread.id);
    },
  });

  /** With the other person's id, a known thread opens with no request, and so also offline. */
  function open(source: ThreadSource, peerId = "vendorId" in source ? source.vendorId : undefined) {
    const known = items.find(({ peer }) => peer.id === peerId);
    if (known) show(known.id);
    else mutate(source);
  }
  return { open, opening: isPending };
}
