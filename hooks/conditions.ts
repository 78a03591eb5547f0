import { useQuery } from "@tanstack/react-query";
import type { LocalDate } from "@/domain/time";
import { api } from "@/services/api";

/** Daylight and tides. A prediction never changes, so it is fetched once. */
export const useConditions = (id: string, date: LocalDate, { persist = false } = {}) =>
  useQuery({
    queryKey: ["conditions", id, date],
    queryFn: () => api("GET /beaches/:id/conditions", { params: { id }, query: { date } }),
    staleTime: Infinity,
    meta: { persist },
  });
