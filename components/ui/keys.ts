import { useRef } from "react";
import type { View } from "react-native";

// Browsers need help with the keyboard that phones don't: see keys.web.ts.
export const choiceKeys: object = {};

export const skippedByTab: object = {};

export const useKeptFocus = (_busy: boolean) => useRef<View>(null);
