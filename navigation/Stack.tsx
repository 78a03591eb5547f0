import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMe } from "@/hooks/session";
import type { StackRoutes } from "@/types/routes";
import { modal, stackOptions, steps } from "./appearance";
import * as screens from "./screens";
import { Tabs } from "./Tabs";

const { Navigator, Group, Screen } = createNativeStackNavigator<StackRoutes>();

/** A role has only its own screens, so a link to any other opens that role's first tab. */
export function Stack() {
  const { role } = useMe();
  return (
    <Navigator screenOptions={stackOptions}>
      <Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Screen name="Notifications" component={screens.Notifications} />
      <Screen
        name="VendorProfile"
        component={screens.VendorProfile}
        options={{ title: "Profile", headerShown: false }}
      />
      <Screen
        name="BookingDetail"
        component={screens.BookingDetail}
        options={{ title: "Booking" }}
      />

      {role !== "admin" && (
        <Group>
          <Screen
            name="BlockedPeople"
            component={screens.BlockedPeople}
            options={{ title: "Blocked people" }}
          />
          <Screen name="ChatThread" component={screens.ChatThread} options={{ title: "Chat" }} />
          <Screen
            name="MoveSession"
            component={screens.MoveSession}
            options={{ title: "Move session" }}
          />
        </Group>
      )}

      {role === "surfer" && (
        <Group>
          <Screen name="Book" component={screens.Book} options={modal("Book")} />
          <Screen name="Rate" component={screens.Rate} options={{ title: "Rate" }} />
        </Group>
      )}

      {role === "vendor" && (
        <Group>
          <Screen
            name="Onboarding"
            component={screens.Onboarding}
            options={steps("Set up your profile")}
          />
          <Screen
            name="EditProfile"
            component={screens.EditProfile}
            options={{ title: "Edit profile" }}
          />
          <Screen name="Earnings" component={screens.Earnings} />
        </Group>
      )}
    </Navigator>
  );
}
