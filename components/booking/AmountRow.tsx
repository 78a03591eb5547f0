import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { space, type Palette } from "@/constants/theme";
import { dollars } from "@/domain/money";

interface Props {
  label: string;
  cents: number;
  strong?: boolean;
  color?: keyof Palette;
}

export function AmountRow({ label, cents, strong = false, color = "text" }: Props) {
  const variant = strong ? "bodyStrong" : "caption";
  return (
    <View accessible testID={`amount-${label}`} style={styles.row}>
      <Text variant={variant} color={strong ? "text" : "muted"} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} style={styles.figure}>
        {dollars(cents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  label: { flex: 1 },
  figure: { fontVariant: ["tabular-nums"] },
});
