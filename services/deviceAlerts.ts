import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Alert, AlertSubject, DeviceAlerts, Reminder } from "@/types/alerts";

const channelId = "updates";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither alerts nor its permission prompt until a channel exists. */
async function openChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: "Bookings and messages",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const contentOf = ({ title, body, subject }: Alert) => ({
  title,
  body,
  sound: true,
  data: { ...subject },
});

async function replaceReminders(reminders: Reminder[]) {
  const wanted = new Map(reminders.map((reminder) => [reminder.subject.refId, reminder]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await openChannel();
  // Scheduling under an identifier that is in use replaces that reminder.
  for (const [identifier, reminder] of wanted) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.at,
        channelId,
      },
    });
  }
}

// One at a time, so that an older list cannot bring back a reminder that a newer one withdrew.
let replacing: Promise<unknown> = Promise.resolve();

export const deviceAlerts: DeviceAlerts = {
  schedules: true,

  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? "granted" : canAskAgain ? "undetermined" : "denied";
  },

  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  async show(alert) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: contentOf(alert),
      trigger: Platform.OS === "android" ? { channelId } : null,
    });
  },

  setReminders(reminders) {
    const replace = () => replaceReminders(reminders);
    replacing = replacing.then(replace, replace);
    return replacing;
  },

  onTap(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const subject = response?.notification.request.content.data as AlertSubject | undefined;
      if (!subject?.refId) return;
      Notifications.clearLastNotificationResponse();
      listener(subject);
    };
    // The tap that launched the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  clear: () =>
    Promise.all([deviceAlerts.setReminders([]), Notifications.dismissAllNotificationsAsync()]),
};
