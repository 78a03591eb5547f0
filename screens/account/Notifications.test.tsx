import { screen, waitFor } from "@testing-library/react-native";
import type { Notification } from "@/domain/wire/notifications";
import { fakeApi } from "@/testing/fakeApi";
import { device } from "@/testing/fakeNotifications";
import { inbox, notification } from "@/testing/notifications";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { Notifications } from "./Notifications";

function renderList(...items: Notification[]) {
  return renderScreen(Notifications, {
    api: {
      "GET /notifications": () => inbox(...items),
      "POST /notifications/read": () => {
        items = items.map((item) => ({ ...item, read: true }));
        return { unreadCount: 0 };
      },
    },
  });
}

test.each([
  ["booking_refunded", { name: "BookingDetail", params: { bookingId: "b1" } }],
  ["message", { name: "ChatThread", params: { threadId: "b1" } }],
  ["approval", { name: "Tabs", params: { screen: "MyProfile" } }],
] as const)("a tap on %s opens its subject and marks it read", async (kind, route) => {
  const { currentRoute } = renderList(notification({ kind }));
  await press(/^Unread: Maya accepted.*5 min ago/);
  expect(currentRoute()).toMatchObject(route);
  await waitFor(() =>
    expect(fakeApi.callsTo("POST /notifications/read")[0]?.body).toEqual({ ids: ["n1"] }),
  );
});

test("the list fills without permission, and can all be marked read", async () => {
  device.permission = "denied";
  renderList(notification(), notification({ id: "n2" }));
  expect(await screen.findByText("2 unread")).toBeOnTheScreen();
  await press("Mark all read");
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  expect(fakeApi.callsTo("POST /notifications/read")[0]?.body).toEqual({});
});

test("it offers to turn alerts on until the phone has been asked", async () => {
  renderList();
  expect(await screen.findByText("Nothing yet")).toBeOnTheScreen();
  await press(/Turn on alerts/);
  await waitFor(() => expect(screen.queryByText("Turn on alerts")).toBeNull());
  expect(device.permission).toBe("granted");
});
