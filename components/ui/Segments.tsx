import { View } from "react-native";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { CountBadge } from "./Badge";
import { Tap } from "./Tap";
import { Text } from "./Text";

interface Props<T extends string> {
  options: readonly { value: T; label: string; count?: number }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T extends string>({ options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="captionStrong" color={selected ? "onGold" : "muted"} numberOfLines={1}>
                {option.label}
              </Text>
              {!selected && <CountBadge count={option.count ?? 0} />}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: { flexDirection: "row", borderRadius: radius.full, backgroundColor: palette.inset },
  target: { flex: 1, minHeight: size.target, padding: space.xs },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.full,
  },
  selected: { backgroundColor: palette.gold },
}));
