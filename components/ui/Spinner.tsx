import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";
import type { Palette } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";

type Props = Omit<ActivityIndicatorProps, "color"> & { color?: keyof Palette };

export function Spinner({ color = "goldText", ...rest }: Props) {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[color]} {...rest} />;
}
