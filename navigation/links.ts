import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { StackRoutes, TabRoutes } from "@/types/routes";
import { takeWaitingLink } from "./waitingLink";

/** The tab that Back leads to after a link or a reload. For any other screen it is the first. */
const TAB_UNDER: Record<string, keyof TabRoutes> = {
  ChatThread: "Chats",
  BookingDetail: "Active",
  Rate: "Active",
  MoveSession: "Active",
  EditProfile: "MyProfile",
  BlockedPeople: "Settings",
} satisfies Partial<Record<keyof StackRoutes, keyof TabRoutes>>;

/** The web app shares its origin with the API, so no path here may be one of the API's. */
export const links: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("/"), "lineup://"],
  getInitialURL: takeWaitingLink,
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const opened = state?.routes[1];
    const tab = opened && TAB_UNDER[opened.name];
    if (!tab) return state;
    return { ...state, routes: [{ name: "Tabs", state: { routes: [{ name: tab }] } }, opened] };
  },
  config: {
    // Puts the tabs under whatever a link opens, so that Back always has somewhere to go.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: "",
          BeachMap: "map",
          Active: "active",
          Schedule: "schedule",
          Chats: "chats",
          MyProfile: "profile",
          Console: "console",
          Settings: "account",
        },
      },
      Notifications: "updates",
      BlockedPeople: "account/blocked",

      VendorProfile: "vendor/:vendorId",
      Onboarding: "welcome/:step?",
      EditProfile: "profile/edit/:section",

      Book: { path: "vendor/:vendorId/book", parse: { durationMin: Number } },
      BookingDetail: "booking/:bookingId",
      Rate: "booking/:bookingId/rate",
      MoveSession: "booking/:bookingId/move",
      Earnings: "earnings",

      ChatThread: "chat/:threadId",
    },
  },
};
