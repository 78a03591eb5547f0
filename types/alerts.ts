import type { NotificationKind } from "@/domain/notifications";

export type AlertPermission = "granted" | "denied" | "undetermined" | "unsupported";

/** What a tap on an alert opens. */
export interface AlertSubject {
  kind: NotificationKind;
  refId: string;
  /** The record in the Notifications list, which a reminder set on the device does not have. */
  notificationId?: string;
}

export interface Alert {
  title: string;
  body: string;
  subject: AlertSubject;
}

export interface Reminder extends Alert {
  /** By the device's clock, which is the one that fires it. */
  at: number;
}

/** The system's own notifications, on a phone or in a browser. */
export interface DeviceAlerts {
  /** Whether reminders can be set to fire while the app is closed. */
  schedules: boolean;
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<unknown>;
  show(alert: Alert): Promise<unknown>;
  /** Replaces every reminder that is set. */
  setReminders(reminders: Reminder[]): Promise<unknown>;
  onTap(listener: (subject: AlertSubject) => void): () => void;
  clear(): Promise<unknown>;
}
