import { StyleSheet, View } from "react-native";
import { NotificationRow } from "@/components/account/NotificationRow";
import { ZoneNote } from "@/components/booking/ZoneNote";
import { Button, Divider, PagedList, Row, RowGroup, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { MINUTE } from "@/domain/time";
import { useAlertPermission } from "@/hooks/alerts";
import { useServerNow } from "@/hooks/clock";
import { useMarkRead, useNotifications, useOpenNotification } from "@/hooks/notifications";
import type { ScreenProps } from "@/types/routes";

export function Notifications({ navigation }: ScreenProps<"Notifications">) {
  const list = useNotifications();
  const now = useServerNow(MINUTE);
  const open = useOpenNotification();
  const markRead = useMarkRead();
  const permission = useAlertPermission();
  const unread = list.firstPage?.unreadCount ?? 0;

  const header = (
    <>
      {permission.status === "undetermined" && (
        <RowGroup>
          <Row
            icon="bell"
            title="Turn on alerts"
            subtitle="For bookings, messages and session reminders"
            onPress={permission.ask}
          />
        </RowGroup>
      )}
      {list.items.length > 0 && <ZoneNote at={now} />}
      {list.items.length > 0 && (
        <View style={styles.summary}>
          <Text variant="caption" color="muted">
            {unread > 0 ? `${unread} unread` : "You're all caught up"}
          </Text>
          <Button
            compact
            needsNetwork
            variant="plain"
            label="Mark all read"
            disabled={unread === 0}
            loading={markRead.isPending}
            onPress={() => markRead.mutate(undefined)}
          />
        </View>
      )}
    </>
  );

  return (
    <PagedList
      flush
      list={list}
      header={header}
      separator={Divider}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          now={now}
          onPress={() => open({ ...notification, notificationId: notification.id })}
        />
      )}
      empty={{
        icon: "bell",
        title: "Nothing yet",
        message: "News about your bookings and messages lands here.",
        action: { label: "Go back", onPress: navigation.goBack },
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -space.md,
    marginVertical: -space.sm,
  },
});
