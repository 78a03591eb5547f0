import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Home: undefined;
  BeachMap: undefined;
  Active: undefined;
  Schedule: undefined;
  Chats: undefined;
  MyProfile: undefined;
  Console: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notifications: undefined;
  BlockedPeople: undefined;

  VendorProfile: { vendorId: string };
  Onboarding: { step?: string } | undefined;
  EditProfile: { section: string };

  Book: {
    vendorId: string;
    beachId?: string;
    date?: string;
    /** One start, or a series' starts with commas between. */
    startAt?: string;
    durationMin?: number;
    note?: string;
  };
  BookingDetail: { bookingId: string };
  Rate: { bookingId: string };
  MoveSession: { bookingId: string };
  Earnings: undefined;

  ChatThread: { threadId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
