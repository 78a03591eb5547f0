import type { AlertSubject, DeviceAlerts } from "@/types/alerts";

// Phone browsers show notifications only by way of a service worker, which the app does not use for this.
const supported = "Notification" in window && !/Android|Mobile/.test(navigator.userAgent);

const shown = new Set<Notification>();
const tapListeners = new Set<(subject: AlertSubject) => void>();

export const deviceAlerts: DeviceAlerts = {
  schedules: false,

  async permission() {
    if (!supported) return "unsupported";
    return Notification.permission === "default" ? "undetermined" : Notification.permission;
  },

  askPermission: () => Notification.requestPermission(),

  async show({ title, body, subject }) {
    const notification = new Notification(title, { body, tag: subject.notificationId });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapListeners.forEach((listener) => listener(subject));
    };
  },

  setReminders: async () => undefined,

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  clear: async () => shown.forEach((notification) => notification.close()),
};
