import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { Icon, type IconName } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

interface Props extends TapProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Smaller, and stretched to share its row, so that a few chips fit across a phone. */
  fitted?: boolean;
  /** `radio` for one of many, `checkbox` for any of many, `button` when it opens something. */
  role?: "radio" | "checkbox" | "button";
}

export function Chip({
  label,
  selected = false,
  icon,
  trailingIcon,
  fitted = false,
  role = "radio",
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const ink = selected ? "onGold" : "text";
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      style={[styles.target, fitted && styles.grow, style]}
      {...rest}
    >
      <View style={[styles.pill, fitted && styles.fitted, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text
          variant={fitted ? "smallStrong" : "captionStrong"}
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={ink} />}
      </View>
    </Tap>
  );
}

interface RowProps {
  label: string;
  /** Wraps onto more lines. Otherwise the row scrolls, bleeding through the page's margins. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap = false, children }: RowProps) {
  const styles = useStyles();
  const chips = (
    <View role="group" aria-label={label} style={[styles.row, wrap ? styles.wrap : styles.inset]}>
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.grow}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  target: {
    minHeight: size.target,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  pill: {
    minHeight: 36,
    minWidth: size.target,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  fitted: { paddingHorizontal: 6 },
  grow: { flexGrow: 1 },
  selected: { backgroundColor: palette.gold, borderColor: palette.gold },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", columnGap: space.sm },
  wrap: { flexWrap: "wrap" },
  inset: { flexGrow: 1, paddingHorizontal: space.md },
  bleed: { marginHorizontal: -space.md, flexGrow: 0, flexShrink: 0 },
}));
