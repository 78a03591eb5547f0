import { DefaultTheme, type Theme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { BlurView } from "expo-blur";
import { Platform, StyleSheet } from "react-native";
import { IconButton } from "@/components/ui";
import { palettes, space } from "@/constants/theme";
import { font } from "@/constants/type";

/** On iOS, content scrolls under blurred bars. Elsewhere the bars are solid. */
export const blurredBars = Platform.OS === "ios";

export const BarBlur = () => (
  <BlurView intensity={100} tint="systemChromeMaterial" style={StyleSheet.absoluteFill} />
);

// Each weight is a font file of its own, so none may be emboldened again.
const face = (fontFamily: string) => ({ fontFamily, fontWeight: "normal" as const });

export function navigationTheme(scheme: keyof typeof palettes): Theme {
  const { goldText, page, text, border, gold } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { primary: goldText, background: page, card: page, text, border, notification: gold },
    fonts: {
      regular: face(font.regular),
      medium: face(font.semibold),
      bold: face(font.semibold),
      heavy: face(font.bold),
    },
  };
}

export const headerOptions = {
  headerTitleAlign: "center",
  headerTitleStyle: { fontSize: 17 },
  headerShadowVisible: false,
  headerTransparent: blurredBars,
} as const;

interface Context {
  navigation: { goBack: () => void; popToTop: () => void };
  theme: Theme;
}

const leaveButton = (icon: "x" | "chevron-left", label: string, leave: () => void) => ({
  headerLeft: () => (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => leave()}
      style={Platform.OS === "web" && { marginLeft: space.xs }}
    />
  ),
});

export const stackOptions = ({ navigation, theme }: Context): NativeStackNavigationOptions => ({
  ...headerOptions,
  headerTintColor: theme.colors.text,
  headerBlurEffect: "systemChromeMaterial",
  headerBackButtonDisplayMode: "minimal",
  ...(Platform.OS === "web" && leaveButton("chevron-left", "Back", navigation.goBack)),
});

export const modal =
  (title: string) =>
  ({ navigation }: Context): NativeStackNavigationOptions => ({
    title,
    presentation: "modal",
    ...leaveButton("x", "Close", navigation.goBack),
  });

/** A screen that is stacked once for each of its steps. Close leaves them all. */
export const steps =
  (title: string) =>
  ({ navigation }: Context): NativeStackNavigationOptions => ({
    title,
    ...leaveButton("x", "Close", navigation.popToTop),
  });
