import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui";
import { space } from "@/constants/theme";
import type { WithOptionsButtonProps } from "./WithOptionsButton";

const TEST_ID = "message-options";

// The list is upside down, so the message above comes later in the document.
const STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

const arrowKeys = {
  onKeyDown(event: KeyboardEvent & { currentTarget: HTMLElement }) {
    const step = STEPS[event.key];
    if (!step || event.altKey) return;
    event.preventDefault();
    event.stopPropagation();
    const list = event.currentTarget.closest("[data-testid=messages]");
    const buttons = [...(list?.querySelectorAll<HTMLElement>(`[data-testid=${TEST_ID}]`) ?? [])];
    buttons[buttons.indexOf(event.currentTarget) + step]?.focus();
  },
};

/** Puts a button beside a bubble, which shows under the mouse or with the keyboard's focus. */
export function WithOptionsButton(props: WithOptionsButtonProps) {
  const { own, label, tabStop, onPress, children } = props;
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  return (
    <View
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={[styles.line, { flexDirection: own ? "row-reverse" : "row" }]}
    >
      {children}
      {onPress && (
        <IconButton
          {...arrowKeys}
          testID={TEST_ID}
          icon="more-horizontal"
          label={`Options for ${label}`}
          tabIndex={tabStop ? 0 : -1}
          onPress={onPress}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.button, !hovered && !focused && styles.unseen]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "stretch", alignItems: "center" },
  // It is taller than a one-line bubble, and must not spread the list.
  button: { marginVertical: -space.xs },
  unseen: { opacity: 0 },
});
