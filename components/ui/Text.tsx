import { Platform, Text as NativeText, type TextProps, type TextStyle } from "react-native";
import type { Palette } from "@/constants/theme";
import { textStyles } from "@/constants/type";
import { usePalette } from "@/hooks/theme";

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof Palette;
  align?: TextStyle["textAlign"];
}

/** A browser widens text to its longest word, where a phone breaks the word. */
const contained = Platform.select<TextStyle>({ web: { minWidth: 0, maxWidth: "100%" } });

export function Text({ variant = "body", color = "text", align, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[contained, textStyles[variant], { color: palette[color], textAlign: align }, style]}
      {...rest}
    />
  );
}
