import type { InfiniteData } from "@tanstack/react-query";
import type { VendorCard } from "@/domain/wire/browse";
import type { Page } from "@/domain/wire/common";
import { api } from "@/services/api";
import { queryClient } from "@/services/queryClient";
import { typesInForce, type Filters } from "@/stores/filters";
import { usePagedQuery } from "./query";

const gridKey = ["vendors", "grid"];

export function useVendorGrid(filters: Filters) {
  const query = {
    type: typesInForce(filters).join(","),
    beachId: filters.beachId ?? undefined,
    date: filters.date ?? undefined,
    q: filters.search.trim(),
  };
  return usePagedQuery({
    queryKey: [...gridKey, query],
    fetchPage: (cursor) => api("GET /vendors", { query: { ...query, cursor } }),
    persist: !query.q && !query.date,
    keepPrevious: true,
  });
}

/** A vendor as some grid last showed them, for drawing their profile before it has loaded. */
export const cachedVendorCard = (vendorId: string) =>
  queryClient
    .getQueriesData<InfiniteData<Page<VendorCard>>>({ queryKey: gridKey })
    .flatMap(([, grid]) => grid?.pages.flatMap((page) => page.items) ?? [])
    .find((card) => card.id === vendorId);
