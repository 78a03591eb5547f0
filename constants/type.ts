import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { FontDisplay } from "expo-font";
import { Platform } from "react-native";

export const fontFiles = {
  InterRegular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  InterSemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  InterBold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

// A browser draws in the system's font until Inter arrives.
const family = (name: keyof typeof fontFiles) =>
  Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name;

export const font = {
  regular: family("InterRegular"),
  semibold: family("InterSemiBold"),
  bold: family("InterBold"),
};

export const textStyles = {
  display: { fontFamily: font.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: font.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: font.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
} as const;
