import { lazyScreen } from "./lazyScreen";

// The same screens as in screens.ts. Each but the first is fetched after the app has started.
export { Home } from "@/screens/browse/Home";
export const BeachMap = lazyScreen("BeachMap", () => import("@/screens/browse/BeachMap"));
export const Notifications = lazyScreen(
  "Notifications",
  () => import("@/screens/account/Notifications"),
);

export const VendorProfile = lazyScreen(
  "VendorProfile",
  () => import("@/screens/browse/VendorProfile"),
);
export const Onboarding = lazyScreen("Onboarding", () => import("@/screens/vendor/Onboarding"));
export const MyProfile = lazyScreen("MyProfile", () => import("@/screens/vendor/MyProfile"));
export const EditProfile = lazyScreen("EditProfile", () => import("@/screens/vendor/EditProfile"));
export const Schedule = lazyScreen("Schedule", () => import("@/screens/vendor/Schedule"));

export const Book = lazyScreen("Book", () => import("@/screens/booking/Book"));
export const Active = lazyScreen("Active", () => import("@/screens/booking/Active"));
export const BookingDetail = lazyScreen(
  "BookingDetail",
  () => import("@/screens/booking/BookingDetail"),
);
export const Rate = lazyScreen("Rate", () => import("@/screens/booking/Rate"));
export const MoveSession = lazyScreen("MoveSession", () => import("@/screens/booking/MoveSession"));
export const Earnings = lazyScreen("Earnings", () => import("@/screens/booking/Earnings"));

export const Chats = lazyScreen("Chats", () => import("@/screens/chat/Chats"));
export const ChatThread = lazyScreen("ChatThread", () => import("@/screens/chat/ChatThread"));

export const Settings = lazyScreen("Settings", () => import("@/screens/account/Settings"));
export const BlockedPeople = lazyScreen(
  "BlockedPeople",
  () => import("@/screens/account/BlockedPeople"),
);
export const Console = lazyScreen("Console", () => import("@/screens/admin/Console"));
