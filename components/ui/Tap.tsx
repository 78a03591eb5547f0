import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { disabledOpacity, pressedOpacity } from "@/constants/theme";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable that is not a Button. It dims while pressed. */
export function Tap({ style, disabled, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: pressedOpacity },
        disabled && { opacity: disabledOpacity },
      ]}
      {...rest}
    />
  );
}
