import { useNavigation } from "@react-navigation/native";
import { api } from "@/services/api";
import { useSession } from "@/stores/session";
import { usePagedQuery, useWrite } from "./query";

export function useThreads(q = "") {
  const role = useSession((session) => session.user?.role);
  return usePagedQuery({
    queryKey: ["threads", "list", q],
    fetchPage: (cursor) => api("GET /threads", { query: { q, cursor } }),
    persist: q === "",
    keepPrevious: true,
    enabled: role === "surfer" || role === "vendor",
  });
}

export const useUnreadMessages = () => useThreads().firstPage?.unreadCount ?? 0;

export type ThreadSource = { vendorId: string } | { bookingId: string };

/** `open` finds or makes the pair's thread and shows it. */
export function useOpenThread() {
  const navigation = useNavigation();
  const { mutate, isPending } = useWrite((body: ThreadSource) => api("POST /threads", { body }), {
    onSuccess: ({ id }) => navigation.navigate("ChatThread", { threadId: id }),
  });
  return { open: (source: ThreadSource) => mutate(source), opening: isPending };
}
