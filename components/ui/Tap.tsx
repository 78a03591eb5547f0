import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { disabledOpacity, pressedOpacity } from "@/constants/theme";
import { choiceKeys } from "./keys";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable that is not a Button. It dims while pressed. */
export function Tap({ role = "button", style, disabled, ...rest }: TapProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: pressedOpacity },
        disabled && { opacity: disabledOpacity },
      ]}
      {...(["radio", "checkbox", "tab"].includes(role) && choiceKeys)}
      {...rest}
    />
  );
}
