import { api } from "@/services/api";
import { usePagedQuery, useWrite } from "./query";

export const useNotifications = () =>
  usePagedQuery({
    queryKey: ["notifications"],
    fetchPage: (cursor) => api("GET /notifications", { query: { cursor } }),
    persist: true,
  });

/** Marks these notifications read, or all of them when given no ids. */
export const useMarkRead = ({ inlineError = false } = {}) =>
  useWrite((ids: string[] | undefined) => api("POST /notifications/read", { body: { ids } }), {
    topics: ["notifications"],
    inlineError,
  });
