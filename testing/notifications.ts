import { iso, MINUTE } from "@/domain/time";
import type { Notification } from "@/domain/wire/notifications";
import { page, TEST_NOW } from "./fakeApi";

export const notification = (changes: Partial<Notification> = {}): Notification => ({
  id: "n1",
  userId: "me",
  kind: "booking_confirmed",
  refId: "b1",
  title: "Maya accepted",
  body: "Sat, Jun 5 at 9:00 AM",
  read: false,
  createdAt: iso(TEST_NOW - 5.5 * MINUTE),
  ...changes,
});

export const inbox = (...items: Notification[]) => ({
  ...page(items),
  unreadCount: items.filter((item) => !item.read).length,
});
