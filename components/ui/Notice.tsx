import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "@/constants/theme";
import { useOnline } from "@/hooks/connection";
import { usePalette } from "@/hooks/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const tones = {
  info: { fill: "goldWash", ink: "goldText", icon: "info" },
  error: { fill: "errorWash", ink: "error", icon: "alert-circle" },
  success: { fill: "successWash", ink: "success", icon: "check-circle" },
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  /** Sits under the message, such as a button. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = "info", icon, children }: Props) {
  const palette = usePalette();
  const look = tones[tone];
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      accessible={!children}
      style={[styles.notice, { backgroundColor: palette[look.fill] }]}
    >
      <Icon name={icon ?? look.icon} size={18} color={look.ink} style={styles.icon} />
      <View style={styles.words}>
        {title ? <Text variant="captionStrong">{title}</Text> : null}
        <Text variant="caption" color={tone === "error" && !title ? "error" : "text"}>
          {message}
        </Text>
        {children ? <View style={styles.more}>{children}</View> : null}
      </View>
    </View>
  );
}

/** Says why a write is disabled, as in `to="book and pay"`. Draws nothing while online. */
export function OfflineNotice({ to }: { to: string }) {
  return useOnline() ? null : <Notice icon="wifi-off" message={`Reconnect to ${to}.`} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 12, borderRadius: radius.card },
  icon: { marginTop: 1 },
  more: { marginTop: space.xs, gap: space.xs },
  words: { flex: 1, gap: space.xs },
});
