import { StyleSheet } from "react-native";
import { radius, size } from "@/constants/theme";
import { usePalette } from "@/hooks/theme";
import { CountBadge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Tap, type TapProps } from "./Tap";

const looks = {
  plain: { fill: "clear", ink: "text" },
  inset: { fill: "inset", ink: "text" },
  gold: { fill: "gold", ink: "onGold" },
  overlay: { fill: "scrim", ink: "onPhoto" },
} as const;

interface Props extends TapProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof looks;
  count?: number;
}

export function IconButton({ icon, label, variant = "plain", count = 0, style, ...rest }: Props) {
  const palette = usePalette();
  const { fill, ink } = looks[variant];
  return (
    <Tap
      aria-label={label}
      style={[styles.disc, { backgroundColor: palette[fill] }, style]}
      {...rest}
    >
      <Icon name={icon} size={22} color={ink} />
      <CountBadge count={count} style={styles.count} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.target,
    height: size.target,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  count: { position: "absolute", top: 1, right: 0 },
});
