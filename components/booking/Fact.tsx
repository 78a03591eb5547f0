import { StyleSheet, View } from "react-native";
import { Icon, type IconName, Text } from "@/components/ui";

interface Props {
  icon: IconName;
  title: string;
  message?: string | null;
}

/** An icon, a line that matters, and a quieter line under it. */
export function Fact({ icon, title, message }: Props) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={18} color="goldText" style={styles.icon} />
      <View style={styles.words}>
        <Text variant="captionStrong">{title}</Text>
        {message ? (
          <Text selectable variant="caption" color="muted">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  icon: { marginTop: 1 },
  words: { flex: 1 },
});
