import { StyleSheet, View } from "react-native";
import { Button, Icon, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { type Closure, CLOSURE_REASONS } from "@/domain/chat";
import { useUnblock } from "@/hooks/blocks";

/** Says why a thread is closed, in place of its input. */
export function ClosedNotice({ closure, peerId }: { closure: Closure; peerId: string }) {
  const unblock = useUnblock();
  return (
    <View style={styles.notice}>
      <Icon name="lock" size={18} color="muted" />
      <Text role="status" variant="caption" color="muted" style={styles.reason}>
        {CLOSURE_REASONS[closure]}
      </Text>
      {closure === "youBlocked" && (
        <Button
          compact
          needsNetwork
          variant="secondary"
          label="Unblock"
          loading={unblock.isPending}
          onPress={() => unblock.mutate(peerId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", gap: 12, padding: space.md },
  reason: { flex: 1 },
});
