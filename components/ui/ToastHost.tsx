import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { hideToast, useToast } from "@/stores/toast";
import { Icon } from "./Icon";
import { Text } from "./Text";

const icons = { success: "check-circle", error: "alert-circle", info: "info" } as const;

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const shown = useToast((state) => state.shown);

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(hideToast, shown.tone === "error" ? 6000 : 3000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const failed = shown.tone === "error";
  const ink = failed ? "onPhoto" : "page";
  const toast = (
    <View style={[styles.frame, { top: top + space.sm }]}>
      <View role="alert" style={[styles.toast, failed && styles.failed]}>
        <Icon name={icons[shown.tone]} size={18} color={ink} />
        <Text variant="captionStrong" color={ink} style={styles.message}>
          {shown.message}
        </Text>
      </View>
    </View>
  );
  // On iOS, modal screens would otherwise cover it.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = makeStyles((palette) => ({
  frame: {
    position: "absolute",
    left: space.md,
    right: space.md,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.panel,
    backgroundColor: palette.text,
  },
  failed: { backgroundColor: palette.alertFill },
  message: { flexShrink: 1 },
}));
