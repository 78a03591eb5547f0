import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";

interface Props {
  edge: "top" | "bottom";
  /** A hidden bar stays mounted, so a clip's controls keep their state. */
  shown: boolean;
  children: ReactNode;
}

/** Controls along an edge of the viewer, on a shade that keeps them legible over white water. */
export function Bar({ edge, shown, children }: Props) {
  const { scrimStrong, scrim, clear } = usePalette();
  const safe = useSafeAreaInsets();
  const look =
    edge === "top"
      ? { top: 0, paddingTop: safe.top + space.sm, paddingBottom: space.md }
      : { bottom: 0, paddingTop: space.huge, paddingBottom: safe.bottom + space.md };
  return (
    <LinearGradient
      colors={edge === "top" ? [scrim, clear] : [clear, scrim, scrimStrong]}
      locations={edge === "top" ? [0, 1] : [0, 0.35, 1]}
      style={[styles.bar, look, !shown && styles.hidden]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    paddingHorizontal: space.md,
    pointerEvents: "box-none",
  },
  hidden: { display: "none" },
});
