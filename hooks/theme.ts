import { StyleSheet, useColorScheme } from "react-native";
import { palettes, type Palette } from "@/constants/theme";

export const useScheme = () => (useColorScheme() === "dark" ? "dark" : "light");

export const usePalette = () => palettes[useScheme()];

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
