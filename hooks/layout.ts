import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { useContext } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size } from "@/constants/theme";

/** How far bars cover the screen's content. Only iOS draws content under its blurred bars. */
export function useBarInsets() {
  const safe = useSafeAreaInsets();
  const header = useContext(HeaderHeightContext);
  const tabBar = useContext(BottomTabBarHeightContext);
  const covered = (bar: number) => (Platform.OS === "ios" ? bar : 0);
  return {
    top: header ? covered(header) : safe.top,
    bottom: tabBar ? covered(tabBar) : safe.bottom,
    /** The part of the window under the content, which an open keyboard covers first. */
    below: tabBar || safe.bottom,
  };
}

/** The app's width, which is less than the window's when the window is wide. */
export const useColumnWidth = () => Math.min(useWindowDimensions().width, size.column);

/** There is little room across: a small phone, or a larger one with large text. */
export function useNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}

/** There is little room from top to bottom. */
export function useShort() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 700;
}
