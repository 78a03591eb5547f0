import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { wantsAlert } from "@/domain/notifications";
import type { Notification } from "@/domain/wire/notifications";
import { deviceAlerts } from "@/services/deviceAlerts";
import { LocalPushGateway } from "@/services/pushGateway";
import { onSignOut } from "@/stores/session";
import { useNotifications } from "./notifications";
import { useMe } from "./session";

onSignOut(deviceAlerts.clear);

/** Read again whenever the app comes to the front, since it is changed in the system's settings. */
export function useAlertPermission() {
  const { data, refetch } = useQuery({
    queryKey: ["alertPermission"],
    queryFn: deviceAlerts.permission,
  });
  return {
    /** Undefined until it has been read. */
    status: data,
    ask: () => deviceAlerts.askPermission().then(() => refetch()),
  };
}

/** Raises a system alert for each new notification that the person wants and is not looking at. */
export function useRaiseAlerts(isOnScreen: (notification: Notification) => boolean) {
  const { id: userId, notify } = useMe();
  const { status } = useAlertPermission();
  const { firstPage, fresh } = useNotifications();
  const [gateway] = useState(() => new LocalPushGateway());

  const raise = useEffectEvent((notification: Notification) => {
    const { id, kind, refId, title, body } = notification;
    if (status !== "granted" || !wantsAlert(notify, kind) || isOnScreen(notification)) return;
    // A phone has set this reminder itself.
    if (kind === "session_reminder" && deviceAlerts.schedules) return;
    void deviceAlerts.show({ title, body, subject: { kind, refId, notificationId: id } });
  });

  useEffect(() => {
    gateway.register(userId);
    return gateway.onReceive((notification) => raise(notification));
  }, [gateway, userId]);

  useEffect(() => {
    if (fresh && firstPage) gateway.review(firstPage.items);
  }, [gateway, fresh, firstPage]);
}
