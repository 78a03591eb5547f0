import { StyleSheet, View } from "react-native";
import { DemoMark } from "@/components/account/DemoMark";
import { Mark } from "@/components/account/Mark";
import { Text } from "@/components/ui";
import { space } from "@/constants/theme";

export function Welcome({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.welcome}>
      <View style={styles.corner}>
        <DemoMark />
      </View>
      <Mark />
      <Text role="heading" aria-level={1} variant="display" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: "center", gap: space.sm, paddingTop: space.xl, paddingBottom: space.xs },
  corner: { position: "absolute", top: 0, right: 0 },
  title: { marginTop: space.sm },
  message: { width: "100%", maxWidth: 330 },
});
