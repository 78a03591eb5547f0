import { StyleSheet, View } from "react-native";
import { Button, Text } from "@/components/ui";
import { dollars } from "@/domain/money";

interface Props {
  totalCents: number;
  caption: string;
  button: Parameters<typeof Button>[0];
}

/** The running total, beside the one thing to do next. */
export function PayBar({ totalCents, caption, button }: Props) {
  return (
    <View style={styles.bar}>
      <View accessible style={styles.words}>
        <Text variant="heading">{dollars(totalCents)}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {caption}
        </Text>
      </View>
      <Button {...button} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
  button: { minWidth: "38%", maxWidth: "60%" },
});
