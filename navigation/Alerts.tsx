import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useRaiseAlerts } from "@/hooks/alerts";
import { useOpenNotification } from "@/hooks/notifications";
import { deviceAlerts } from "@/services/deviceAlerts";
import type { StackRoutes } from "@/types/routes";

/** Raises system alerts, and follows a tap on one. Mount it once the navigator is ready. */
export function Alerts({ navigation }: { navigation: NavigationContainerRef<StackRoutes> }) {
  useRaiseAlerts(
    ({ refId }) =>
      AppState.currentState === "active" &&
      Object.values(navigation.getCurrentRoute()?.params ?? {}).includes(refId),
  );

  const open = useEffectEvent(useOpenNotification());
  useEffect(() => deviceAlerts.onTap((subject) => open(subject)), []);

  return null;
}
