import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "@/constants/theme";
import { useOnline } from "@/hooks/connection";
import { makeStyles } from "@/hooks/theme";
import { DialogHost } from "./DialogHost";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";

/** The centred column that holds the app, its offline banner and its overlays. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        <OfflineBanner />
        {/* Measured afresh, so that screens under the banner leave no gap for the status bar. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
        <ToastHost />
        <DialogHost />
      </View>
    </View>
  );
}

function OfflineBanner() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (useOnline()) return null;
  return (
    <View accessible role="status" style={[styles.banner, { paddingTop: top + space.sm }]}>
      <Icon name="wifi-off" size={14} />
      <Text variant="smallStrong" style={styles.words}>
        {"You're offline. Showing what's saved."}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: palette.page },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    overflow: "hidden",
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: palette.border,
  },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
    backgroundColor: palette.border,
  },
  words: { flexShrink: 1 },
}));
