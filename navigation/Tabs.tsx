import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType } from "react";
import { Platform } from "react-native";
import { Bell } from "@/components/account/Bell";
import { DemoMark } from "@/components/account/DemoMark";
import { Icon, type IconName } from "@/components/ui";
import { shortCount } from "@/components/ui/Badge";
import { space } from "@/constants/theme";
import { font } from "@/constants/type";
import type { Role } from "@/domain/people";
import { useUnreadMessages } from "@/hooks/chat";
import { useMe } from "@/hooks/session";
import { usePalette } from "@/hooks/theme";
import type { TabRoutes } from "@/types/routes";
import { BarBlur, blurredBars, headerOptions } from "./appearance";
import * as screens from "./screens";

type TabName = keyof TabRoutes;

const tabs: Record<TabName, { title: string; icon: IconName; component: ComponentType }> = {
  Home: { title: "Home", icon: "home", component: screens.Home },
  BeachMap: { title: "Map", icon: "map", component: screens.BeachMap },
  Active: { title: "Active", icon: "calendar", component: screens.Active },
  Schedule: { title: "Schedule", icon: "clock", component: screens.Schedule },
  Chats: { title: "Chats", icon: "message-circle", component: screens.Chats },
  MyProfile: { title: "Profile", icon: "image", component: screens.MyProfile },
  Console: { title: "Console", icon: "shield", component: screens.Console },
  Settings: { title: "Account", icon: "user", component: screens.Settings },
};

const tabsByRole: Record<Role, TabName[]> = {
  surfer: ["Home", "BeachMap", "Active", "Chats", "Settings"],
  vendor: ["Active", "Schedule", "Chats", "MyProfile", "Settings"],
  admin: ["Console", "Settings"],
};

const firstTabHeader = { headerLeft: () => <DemoMark />, headerRight: () => <Bell /> };

/** A browser only covers the tabs that are not in front, so the keyboard could walk into them. */
const covered: object = Platform.OS === "web" ? { visibility: "hidden" } : {};

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const palette = usePalette();
  const { role } = useMe();
  const unread = useUnreadMessages();

  return (
    <Tab.Navigator
      // A browser's Back retraces every step. Android's returns to the first tab.
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      screenOptions={{
        ...headerOptions,
        ...(blurredBars && { headerBackground: BarBlur, tabBarBackground: BarBlur }),
        headerLeftContainerStyle: { paddingLeft: space.md },
        headerRightContainerStyle: { paddingRight: space.sm },
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
        tabBarBadgeStyle: { color: palette.onGold, fontFamily: font.semibold, fontSize: 11 },
        tabBarStyle: [
          { borderTopWidth: 0, elevation: 0 },
          blurredBars ? { position: "absolute" } : { backgroundColor: palette.card },
          Platform.OS === "web" && { height: 60, paddingTop: space.xs },
        ],
      }}
    >
      {tabsByRole[role ?? "surfer"].map((name, index) => {
        const { title, icon, component } = tabs[name];
        const badge = name === "Chats" && unread > 0 ? shortCount(unread) : undefined;
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={({ navigation }) => ({
              title,
              headerTitle: name === "Home" ? "Lineup" : undefined,
              tabBarAccessibilityLabel: badge ? `${title}, ${badge} unread` : title,
              tabBarBadge: badge,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={23} color={focused ? "goldText" : "muted"} />
              ),
              sceneStyle: navigation.getState().index !== index && covered,
              ...(index === 0 && firstTabHeader),
            })}
          />
        );
      })}
    </Tab.Navigator>
  );
}
