import { useState } from "react";
import { TextInput, View } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { font, textStyles } from "@/constants/type";
import { makeStyles, usePalette } from "@/hooks/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({ label, value, onChangeText, maxLength = 60 }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        selectionColor={palette.gold}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={maxLength}
        maxFontSizeMultiplier={1.6}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton icon="x" label="Clear search" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  pill: {
    minHeight: size.control,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  focused: { borderColor: palette.goldText },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    fontFamily: font.regular,
    fontSize: textStyles.body.fontSize,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
