// Every screen here is also listed in screens.web.ts.
export { Home } from "@/screens/browse/Home";
export { BeachMap } from "@/screens/browse/BeachMap";
export { Notifications } from "@/screens/account/Notifications";

export { VendorProfile } from "@/screens/browse/VendorProfile";
export { Onboarding } from "@/screens/vendor/Onboarding";
export { MyProfile } from "@/screens/vendor/MyProfile";
export { EditProfile } from "@/screens/vendor/EditProfile";
export { Schedule } from "@/screens/vendor/Schedule";

export { Book } from "@/screens/booking/Book";
export { Active } from "@/screens/booking/Active";
export { BookingDetail } from "@/screens/booking/BookingDetail";
export { Rate } from "@/screens/booking/Rate";
export { MoveSession } from "@/screens/booking/MoveSession";
export { Earnings } from "@/screens/booking/Earnings";

export { Chats } from "@/screens/chat/Chats";
export { ChatThread } from "@/screens/chat/ChatThread";

export { Settings } from "@/screens/account/Settings";
export { BlockedPeople } from "@/screens/account/BlockedPeople";
export { Console } from "@/screens/admin/Console";
