import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { addNotificationResponseReceivedListener } from "expo-notifications";
import { ALL_TOGGLES_ON } from "@/domain/notifications";
import { HOUR, iso } from "@/domain/time";
import type { User } from "@/domain/wire/account";
import type { Booking } from "@/domain/wire/bookings";
import type { Topic } from "@/domain/wire/events";
import { setFilters } from "@/stores/filters";
import { setUser, signOut, startSession } from "@/stores/session";
import { fakeApi, page, TEST_NOW, type Replies } from "@/testing/fakeApi";
import { device } from "@/testing/fakeNotifications";
import { fakeSocket } from "@/testing/fakeSocket";
import { inbox, notification } from "@/testing/notifications";
import { testUser } from "@/testing/people";
import { Providers } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { Gate } from "./Gate";

// Each screen has its own tests. Here it only says that it is open.
jest.mock("./screens", () => {
  const { Text } = jest.requireActual("react-native");
  const named = (name: string) =>
    function Named({ route }: { route: { params?: object } }) {
      return <Text>{["Screen", name, ...Object.values(route.params ?? {})].join(" ")}</Text>;
    };
  const made: Record<string, unknown> = { __esModule: true };
  return new Proxy(made, { get: (_, name: string) => (made[name] ??= named(name)) });
});

async function launch(changes: Partial<User> = {}, api: Replies = {}) {
  const user = testUser(changes);
  fakeApi.reply({
    "GET /me": user,
    "GET /notifications": inbox(),
    "GET /bookings": page([]),
    ...api,
  });
  await startSession("secret", user);
  render(<Gate />, { wrapper: Providers });
}

const serverChanged = (...topics: Topic[]) =>
  act(async () => fakeSocket.receive("changed", { topics }));

describe("navigation", () => {
  test.each([
    ["surfer", "Home", ["Map", "Active", "Chats", "Account"], "Schedule"],
    ["vendor", "Active", ["Schedule", "Chats", "Profile", "Account"], "Map"],
    ["admin", "Console", ["Account"], "Chats"],
  ] as const)("the %s starts on %s, among their own tabs", async (role, first, others, absent) => {
    await launch({ role });
    expect(await screen.findByText(`Screen ${first}`)).toBeOnTheScreen();
    for (const tab of others) expect(screen.getByLabelText(tab)).toBeOnTheScreen();
    expect(screen.queryByLabelText(absent)).toBeNull();
  });

  test("a new vendor lands on Onboarding", async () => {
    await launch({ role: null }, { "GET /me": testUser({ role: "vendor" }) });
    act(() => setUser(testUser({ role: "vendor" })));
    expect(await screen.findByText("Screen Onboarding")).toBeOnTheScreen();
  });

  test("a link opened while signed out continues after sign-in", async () => {
    const [[, onLink]] = jest.mocked(Linking.addEventListener).mock.calls;
    onLink({ url: "lineup://vendor/maya" });
    await launch();
    expect(await screen.findByText("Screen VendorProfile maya")).toBeOnTheScreen();
  });

  test("a 401 returns to Sign in, and forgets the person", async () => {
    await launch();
    await screen.findByText("Screen Home");
    setFilters({ beachId: "shores" });
    fakeApi.reply({
      "GET /me": () => {
        throw new ApiError(401, "unauthorized", "Sign in again.");
      },
    });
    await serverChanged("me");
    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
    expect(fakeSocket.connected).toBe(false);
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });
});

describe("alerts", () => {
  beforeEach(() => void (device.permission = "granted"));

  test("only new notifications that are switched on raise one, and a tap opens it", async () => {
    const old = notification({ id: "old" });
    await launch(
      { notify: { ...ALL_TOGGLES_ON, messages: false } },
      { "GET /notifications": inbox(old) },
    );
    await screen.findByLabelText("Notifications, 1 unread");

    fakeApi.reply({
      "GET /notifications": inbox(
        notification({ id: "cancel", kind: "booking_cancelled", refId: "b2", title: "Cancelled" }),
        notification({ id: "chat", kind: "message" }),
        old,
      ),
    });
    await serverChanged("notifications");
    await screen.findByLabelText("Notifications, 3 unread");
    await waitFor(() =>
      expect(device.shown.map((each) => each.content.title)).toEqual(["Cancelled"]),
    );

    const [onTap] = jest.mocked(addNotificationResponseReceivedListener).mock.calls.at(-1)!;
    act(() => onTap({ notification: { request: device.shown[0] } } as never));
    expect(await screen.findByText("Screen BookingDetail b2")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  const booking = (id: string, status: Booking["status"], hoursAway: number) =>
    ({
      id,
      status,
      startAt: iso(TEST_NOW + hoursAway * HOUR),
      surferId: "me",
      vendor: { displayName: "Maya" },
      beachName: "Swami's",
    }) as Booking;
  const bookings = page([
    booking("soon", "confirmed", 1),
    booking("due", "confirmed", 5),
    booking("asked", "requested", 9),
  ]);
  const areSet = (...ids: string[]) =>
    waitFor(() => expect([...device.scheduled.keys()]).toEqual(ids));

  beforeEach(async () => {
    await launch({}, { "GET /bookings": bookings });
    await areSet("due");
  });

  test("one is set 2 h before a confirmed start, once the phone has been asked", () => {
    const { content, trigger } = device.scheduled.get("due")!;
    expect(content.body).toBe("2:00 PM at Swami's with Maya");
    expect(((trigger as { date: number }).date - Date.now()) / HOUR).toBeCloseTo(3, 1);
  });

  test("it is withdrawn when the booking is cancelled", async () => {
    fakeApi.reply({ "GET /bookings": page([]) });
    await serverChanged("bookings");
    await areSet();
  });

  test("it is withdrawn when reminders are switched off", async () => {
    fakeApi.reply({ "GET /me": testUser({ notify: { ...ALL_TOGGLES_ON, reminders: false } }) });
    await serverChanged("me");
    await areSet();
  });

  test("it is withdrawn at sign-out", async () => {
    await act(signOut);
    await areSet();
  });
});
