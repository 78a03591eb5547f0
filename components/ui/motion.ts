import { Platform } from "react-native";

/** For `Animated`: browsers have no native driver, and warn when asked for one. */
export const driver = { useNativeDriver: Platform.OS !== "web" };
