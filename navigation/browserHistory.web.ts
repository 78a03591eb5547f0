import type { NavigationContainerRef } from "@react-navigation/native";
import { dismissDialog } from "@/stores/dialog";
import type { StackRoutes } from "@/types/routes";

/**
 * When the screen changes, closes the last one's dialog and returns the keyboard's focus to where
 * it was on this one. Returns the function that stops.
 */
export function followScreens(navigation: NavigationContainerRef<StackRoutes>) {
  const current = () => navigation.getCurrentRoute()?.key;
  const lastFocused = new Map<string | undefined, HTMLElement>();
  let shown = current();

  // Focusing a text field again would raise a phone's keyboard.
  const remember = ({ target }: FocusEvent) => {
    if (target instanceof HTMLElement && !target.matches("input, textarea"))
      lastFocused.set(shown, target);
  };
  document.addEventListener("focusin", remember);

  const unsubscribe = navigation.addListener("state", () => {
    if (current() === shown) return;
    shown = current();
    dismissDialog();
    lastFocused.forEach((element, key) => element.isConnected || lastFocused.delete(key));
    const { activeElement, body } = document;
    const focusIsLost = activeElement === body || activeElement?.closest("[aria-hidden=true]");
    if (focusIsLost) lastFocused.get(shown)?.focus({ preventScroll: true });
  });

  return () => {
    document.removeEventListener("focusin", remember);
    unsubscribe();
    // The last screen's title, which can be a person's name, would stay over Sign in.
    document.title = "Lineup";
  };
}
