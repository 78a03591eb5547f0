import { View } from "react-native";
import { Icon, Tap, Text, type IconName } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import type { NotificationKind } from "@/domain/notifications";
import type { Notification } from "@/domain/wire/notifications";
import { makeStyles } from "@/hooks/theme";
import { timeAgo } from "@/utils/timeAgo";

const icons: Record<NotificationKind, IconName> = {
  booking_requested: "inbox",
  booking_confirmed: "check-circle",
  booking_declined: "x-circle",
  booking_cancelled: "x-circle",
  booking_moved: "repeat",
  booking_completed: "flag",
  booking_disputed: "alert-triangle",
  booking_refunded: "dollar-sign",
  media_delivered: "film",
  session_reminder: "clock",
  delivery_reminder: "clock",
  review: "star",
  message: "message-circle",
  approval: "shield",
};

interface Props {
  notification: Notification;
  now: number;
  onPress: () => void;
}

export function NotificationRow({ notification, now, onPress }: Props) {
  const styles = useStyles();
  const { kind, title, body, read, createdAt } = notification;
  const when = timeAgo(createdAt, now);
  return (
    <Tap
      aria-label={`${read ? "" : "Unread: "}${title}, ${body}, ${when}`}
      onPress={onPress}
      style={[styles.row, !read && styles.unread]}
    >
      <View style={[styles.disc, !read && styles.unreadDisc]}>
        <Icon name={icons[kind]} color={read ? "muted" : "onGold"} />
      </View>
      <View style={styles.words}>
        <Text variant={read ? "body" : "bodyStrong"} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={3}>
          {body}
        </Text>
        <Text variant="small" color={read ? "muted" : "goldText"}>
          {when}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: "row", gap: 12, paddingHorizontal: space.md, paddingVertical: 12 },
  unread: { backgroundColor: palette.goldWash },
  disc: {
    width: size.target,
    height: size.target,
    borderRadius: radius.full,
    backgroundColor: palette.inset,
    alignItems: "center",
    justifyContent: "center",
  },
  unreadDisc: { backgroundColor: palette.gold },
  words: { flex: 1, gap: 2 },
}));
