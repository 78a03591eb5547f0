import { api } from "@/services/api";
import { usePagedQuery, useWrite } from "./query";

export const useBlockedPeople = () =>
  usePagedQuery({
    queryKey: ["blocks"],
    fetchPage: (cursor) => api("GET /blocks", { query: { cursor } }),
  });

/** For a dialog, which shows the failure itself. */
export const useBlock = () =>
  useWrite((userId: string) => api("PUT /blocks/:userId", { params: { userId } }), {
    inlineError: true,
    topics: ["blocks", "threads", "bookings"],
  });

export const useUnblock = () =>
  useWrite((userId: string) => api("DELETE /blocks/:userId", { params: { userId } }), {
    topics: ["blocks", "threads", "bookings"],
  });
