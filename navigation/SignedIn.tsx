import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useLiveChat } from "@/hooks/chat";
import { useReminders } from "@/hooks/reminders";
import { useFreshUser } from "@/hooks/session";
import { useScheme } from "@/hooks/theme";
import { goLive } from "@/services/socket";
import type { StackRoutes } from "@/types/routes";
import { Alerts } from "./Alerts";
import { navigationTheme } from "./appearance";
import { followScreens } from "./browserHistory";
import { links } from "./links";
import { Stack } from "./Stack";

const documentTitle = {
  formatter: (options?: { title?: string }, route?: { name: string }) =>
    route ? `${options?.title ?? route.name} · Lineup` : "Lineup",
};

/** Everything that runs while someone is signed in. */
export function SignedIn({ newVendor }: { newVendor: boolean }) {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  useFreshUser();
  useReminders();
  useLiveChat();
  useEffect(() => goLive(), []);
  useEffect(() => (ready ? followScreens(navigation) : undefined), [ready, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={links}
      theme={navigationTheme(useScheme())}
      documentTitle={documentTitle}
      onReady={() => {
        setReady(true);
        if (newVendor) navigation.navigate("Onboarding");
      }}
    >
      <Stack />
      {ready && <Alerts navigation={navigation} />}
    </NavigationContainer>
  );
}
