import { queryOptions, type InfiniteData } from "@tanstack/react-query";
import type { Message, Thread } from "@/domain/wire/chat";
import type { Page } from "@/domain/wire/common";
import { api } from "@/services/api";
import { queryClient, refetch } from "@/services/queryClient";
import {
  catchUp,
  type FetchMessages,
  hasGap,
  type History,
  merge,
  MOST_TO_CATCH_UP,
  RECENT_MESSAGES,
} from "./history";

const SAVED_THREADS = 10;
const OLDER_PAGE = 50;

export const listKey = ["threads", "list"];
export const threadKey = (threadId: string) => ["threads", "one", threadId];
const historyKey = (threadId: string) => ["threads", "messages", threadId];

const held = (threadId: string) => queryClient.getQueryData<History>(historyKey(threadId)) ?? [];

const fetcherFor =
  (id: string): FetchMessages =>
  async (query) =>
    (await api("GET /threads/:id/messages", { params: { id }, query })).items;

export function listedThread(threadId: string) {
  return queryClient
    .getQueriesData<InfiniteData<Page<Thread>>>({ queryKey: listKey })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((thread) => thread.id === threadId);
}

export const threadQuery = (id: string) =>
  queryOptions({
    queryKey: threadKey(id),
    queryFn: () => api("GET /threads/:id", { params: { id } }),
    meta: { persist: true },
  });

/** An out-of-date thread will do: it can only make more messages seem unread. */
async function knownReadSeq(id: string) {
  const thread =
    listedThread(id) ?? (await queryClient.query({ ...threadQuery(id), staleTime: "static" }));
  return thread.readSeq;
}

export const historyQuery = (threadId: string) =>
  queryOptions({
    queryKey: historyKey(threadId),
    queryFn: () => catchUp(() => held(threadId), fetcherFor(threadId), knownReadSeq(threadId)),
    meta: { persist: true },
  });

export async function fetchOlder(threadId: string) {
  const before = held(threadId)[0]?.seq;
  const older = await fetcherFor(threadId)({ before, limit: OLDER_PAGE });
  if (held(threadId)[0]?.seq !== before) return;
  queryClient.setQueryData(historyKey(threadId), merge(held(threadId), older));
}

/** A thread that nobody is looking at keeps only its recent and unread messages. */
export function trimHistory(threadId: string) {
  const query = queryClient.getQueryCache().find({ queryKey: historyKey(threadId) });
  if (query?.isActive() || held(threadId).length <= RECENT_MESSAGES) return;
  const unread = listedThread(threadId)?.unreadCount ?? 0;
  const kept = Math.min(MOST_TO_CATCH_UP, RECENT_MESSAGES + unread);
  queryClient.setQueryData(historyKey(threadId), held(threadId).slice(-kept));
}

export const refetchList = () => refetch({ queryKey: listKey });

export function takeMessage(message: Message) {
  const queryKey = historyKey(message.threadId);
  if (queryClient.getQueryState(queryKey)) {
    const history = merge(held(message.threadId), [message]);
    queryClient.setQueryData(queryKey, history);
    if (hasGap(history)) void refetch({ queryKey });
    trimHistory(message.threadId);
  }
  void refetchList();
}

/** Fetches the latest threads ahead of need, so that they open at once and can be read offline. */
export function saveRecentThreads(threads: Thread[]) {
  for (const { id, lastMessage } of threads.slice(0, SAVED_THREADS)) {
    const history = held(id);
    const isBehind = (history.at(-1)?.seq ?? 0) < (lastMessage?.seq ?? 0) || hasGap(history);
    const wasErased = lastMessage?.erased && !history.at(-1)?.erased;
    // A failure shows when the thread is opened.
    if (isBehind || wasErased) queryClient.query(historyQuery(id)).catch(() => undefined);
  }
}
