import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { StackRoutes } from "@/types/routes";
import { takeWaitingLink } from "./waitingLink";

/** The web app shares its origin with the API, so no path here may be one of the API's. */
export const links: LinkingOptions<StackRoutes> = {
  prefixes: [createURL("/"), "lineup://"],
  getInitialURL: takeWaitingLink,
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
