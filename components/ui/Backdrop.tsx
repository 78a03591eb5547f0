import { Pressable, StyleSheet } from "react-native";
import { usePalette } from "@/hooks/theme";

/** Closes an overlay when tapped. Screen readers and keyboards use the overlay's own button. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const backgroundColor = usePalette().scrim;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor, outlineWidth: 0, outlineStyle: "solid" }]}
    />
  );
}
