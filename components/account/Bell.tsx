import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@/components/ui";
import { useNotifications } from "@/hooks/notifications";

export function Bell() {
  const navigation = useNavigation();
  const unread = useNotifications().firstPage?.unreadCount ?? 0;
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
      count={unread}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
