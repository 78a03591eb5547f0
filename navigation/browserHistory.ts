import type { NavigationContainerRef } from "@react-navigation/native";
import type { StackRoutes } from "@/types/routes";

/** Only a browser has a keyboard focus to keep, and a Back button that works under a dialog. */
export const followScreens =
  (_navigation: NavigationContainerRef<StackRoutes>): (() => void) =>
  () =>
    undefined;
