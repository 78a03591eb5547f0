import { useRef } from "react";
import type { ScrollView, View } from "react-native";
import { space } from "@/constants/theme";

/** Scrolls a page to a named part of it. Each part must be a direct child of the page. */
export function useScrollAnchors<Name extends string>() {
  const scrollRef = useRef<ScrollView>(null);
  const parts = useRef<Partial<Record<Name, View | null>>>({});
  return {
    scrollRef,
    anchor: (name: Name) => ({
      collapsable: false,
      ref: (view: View | null) => void (parts.current[name] = view),
    }),
    // Measured when asked, because a browser reports no layout for a part that only moved.
    scrollTo: (name: Name) =>
      parts.current[name]?.measure((_, y) => scrollRef.current?.scrollTo({ y: y - space.sm })),
  };
}
