import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type QueryKey,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { Page } from "@/domain/wire/common";
import type { Topic } from "@/domain/wire/events";
import { refetchTopics } from "@/services/queryClient";
import { toast } from "@/stores/toast";
import { errorMessage } from "@/utils/errors";

export interface PagedQuery<Item> {
  items: Item[];
  /** Nothing has arrived yet. */
  loading: boolean;
  /** Set only when there is nothing to show in its place. */
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

interface PagedExtras<Reply> {
  firstPage?: Reply;
  /** The items came from the server since this component mounted, and not from a cache. */
  fresh: boolean;
  /** The items belong to the previous key. */
  outdated: boolean;
}

interface PagedOptions<Reply> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Reply>;
  /** Saves it on the device, for the next launch and for use offline. */
  persist?: boolean;
  /** Shows the last key's items while a new key loads. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

export function usePagedQuery<Reply extends Page<{ id: string }>>({
  queryKey,
  fetchPage,
  persist,
  keepPrevious,
  enabled,
}: PagedOptions<Reply>): PagedQuery<Reply["items"][number]> & PagedExtras<Reply> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { persist },
    enabled,
  });
  const pages = query.data?.pages;
  // An item whose rank changed between two fetches can be on both pages.
  const items = useMemo(() => {
    const all = pages?.flatMap((page) => page.items) ?? [];
    return [...new Map(all.map((item) => [item.id, item])).values()];
  }, [pages]);

  return {
    items,
    firstPage: pages?.[0],
    fresh: query.isFetchedAfterMount && query.isSuccess,
    outdated: query.isPlaceholderData,
    loading: query.isPending,
    error: pages ? null : query.error,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refresh: () => query.refetch(),
  };
}

interface WriteOptions<Input, Output> {
  /** Fetched again afterwards, also after a failure: a refusal often means the screen is stale. */
  topics?: Topic[];
  onSuccess?: (output: Output, input: Input) => unknown;
  /** The caller shows the failure itself, in place of the toast. */
  inlineError?: boolean;
}

/** A write to the server. It stays pending until the screens that it changes are current. */
export function useWrite<Output, Input = void>(
  write: (input: Input) => Promise<Output>,
  { topics = [], onSuccess, inlineError = false }: WriteOptions<Input, Output> = {},
) {
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess: async (output, input) => {
      await onSuccess?.(output, input);
      await refetchTopics(topics);
    },
    onError: (error) => {
      if (!inlineError) toast(errorMessage(error), "error");
      void refetchTopics(topics);
    },
  });
}
