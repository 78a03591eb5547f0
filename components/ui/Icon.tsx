import Feather from "@expo/vector-icons/Feather";
import type { StyleProp, TextStyle } from "react-native";
import type { Palette } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Palette;
  style?: StyleProp<TextStyle>;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "text", style }: Props) {
  const palette = usePalette();
  return <Feather aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}
