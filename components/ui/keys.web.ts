import { useLayoutEffect, useRef } from "react";

const middleOf = (element: Element) => {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
};

/** The choice that an arrow leads to: the next in order, or the nearest above or below. */
function neighbour(choice: HTMLElement, key: string): HTMLElement | undefined {
  const group = choice.closest("[role=radiogroup]");
  const all = [
    ...(group?.querySelectorAll<HTMLElement>("[role=radio]:not([aria-disabled])") ?? []),
  ];
  if (key === "ArrowLeft") return all[all.indexOf(choice) - 1];
  if (key === "ArrowRight") return all[all.indexOf(choice) + 1];
  const from = middleOf(choice);
  const down = key === "ArrowDown" ? 1 : -1;
  const distance = (to: Element) => Math.hypot(middleOf(to).x - from.x, middleOf(to).y - from.y);
  return all
    .filter((other) => (middleOf(other).y - from.y) * down > 1)
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** React Native for Web presses only buttons on Space, and knows nothing of arrows. */
export const choiceKeys = {
  onKeyDown(event: KeyboardEvent) {
    if (event.target !== event.currentTarget || event.altKey || event.metaKey) return;
    const choice = event.target as HTMLElement;
    const next = event.key.startsWith("Arrow") ? neighbour(choice, event.key) : undefined;
    if (next || event.key === " ") event.preventDefault();
    if (event.key === " ") choice.click();
    next?.focus();
  },
};

export const skippedByTab = { tabIndex: -1 };

/** A browser takes the focus from a button that is disabled while busy. This gives it back. */
export function useKeptFocus(busy: boolean) {
  const button = useRef<HTMLElement>(null);
  const hadFocus = useRef(false);
  useLayoutEffect(() => {
    if (hadFocus.current && document.activeElement === document.body) {
      button.current?.focus({ preventScroll: true });
    }
    hadFocus.current =
      busy && [button.current, document.body].some((held) => held === document.activeElement);
  }, [busy]);
  return button;
}
