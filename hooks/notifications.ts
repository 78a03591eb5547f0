import { useNavigation } from "@react-navigation/native";
import { NOTIFICATION_KINDS } from "@/domain/notifications";
import { api } from "@/services/api";
import type { AlertSubject } from "@/types/alerts";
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

/** Opens the booking, chat or profile that a notification is about, and marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  // Offline it still opens, and stays unread.
  const markRead = useMarkRead({ inlineError: true });

  return ({ kind, refId, notificationId }: AlertSubject) => {
    if (notificationId) markRead.mutate([notificationId]);
    const { opens } = NOTIFICATION_KINDS[kind];
    if (opens === "booking") navigation.navigate("BookingDetail", { bookingId: refId });
    else if (opens === "thread") navigation.navigate("ChatThread", { threadId: refId });
    else navigation.navigate("Tabs", { screen: "MyProfile" }, { pop: true });
  };
}
