import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { disabledOpacity, pressedOpacity } from "@/constants/theme";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** React Native for Web presses only buttons on Space, but people expect it of choices too. */
function clickOnSpace(event: KeyboardEvent) {
  if (event.key !== " " || event.target !== event.currentTarget) return;
  event.preventDefault();
  (event.target as HTMLElement).click();
}

const choiceKeys: object = Platform.OS === "web" ? { onKeyDown: clickOnSpace } : {};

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
