// A stand-in for expo-notifications that remembers what was scheduled and shown.
import type { NotificationRequestInput } from "expo-notifications";

export const device = {
  permission: "undetermined" as "undetermined" | "granted" | "denied",
  scheduled: new Map<string, NotificationRequestInput>(),
  shown: [] as NotificationRequestInput[],
  reset() {
    device.permission = "undetermined";
    device.scheduled.clear();
    device.shown = [];
  },
};

export const SchedulableTriggerInputTypes = { DATE: "date" };
export const AndroidImportance = { HIGH: 6 };

export const getPermissionsAsync = async () => ({
  status: device.permission,
  granted: device.permission === "granted",
  canAskAgain: device.permission !== "denied",
});

export const requestPermissionsAsync = jest.fn(async () => {
  if (device.permission === "undetermined") device.permission = "granted";
  return getPermissionsAsync();
});

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  if (request.trigger && "type" in request.trigger) {
    device.scheduled.set(request.identifier ?? "", request);
  } else {
    device.shown.push(request);
  }
}

export const getAllScheduledNotificationsAsync = async () => [...device.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id: string) => device.scheduled.delete(id);
export const dismissAllNotificationsAsync = async () => void (device.shown = []);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
