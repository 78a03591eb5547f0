import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type {
  AdminAction,
  Applicant,
  ManagedBeach,
  Report,
  StuckPayment,
} from "@/domain/wire/admin";
import type { Booking } from "@/domain/wire/bookings";
import type { Page } from "@/domain/wire/common";
import { testBooking } from "@/testing/bookings";
import { fakeApi, page, type Replies } from "@/testing/fakeApi";
import { press, pressInDialog } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { Console } from "./Console";

const at = "2027-05-30T16:00:00.000Z";
const person = (id: string, displayName: string) => ({ id, displayName, avatarUrl: null });

const lucia: Applicant = {
  ...person("lucia", "Lucia Ferrari"),
  email: "lucia@example.com",
  type: "coach",
  hourlyRateCents: 9000,
  approval: "pending",
  rejectReason: null,
  appliedAt: at,
  complete: false,
  missing: ["availability", "payouts"],
  visible: false,
};

const open = (api: Replies = {}) =>
  renderScreen(Console, {
    user: { role: "admin" },
    api: {
      "GET /admin/queues": { vendors: 1, disputes: 2, reports: 0, payments: 0 },
      "GET /admin/vendors": page([lucia]),
      ...api,
    },
  });

const choose = (name: string | RegExp) => press(name, "radio");
const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test("an applicant shows what is missing, and opens their profile", async () => {
  const { currentRoute } = open();
  await screen.findByText("Still missing: hours, payouts");
  await screen.findByRole("radio", { name: "Disputes (2)" });

  fireEvent.press(screen.getByText("Lucia Ferrari"));
  expect(currentRoute()).toEqual({ name: "VendorProfile", params: { vendorId: "lucia" } });
});

test("a rejection needs a reason, and keeps it when the save fails", async () => {
  open({
    "POST /admin/vendors/:id/reject": () => {
      throw new ApiError(503, "unavailable", "Lineup is briefly unavailable.");
    },
  });
  await press("Reject Lucia Ferrari");
  await pressInDialog("Reject");
  await screen.findByText("Write a few words.");
  expect(fakeApi.callsTo("POST /admin/vendors/:id/reject")).toEqual([]);

  await type("Reason", "No proof of insurance");
  await pressInDialog("Reject");
  await screen.findByText("Lineup is briefly unavailable.");

  fakeApi.reply({ "POST /admin/vendors/:id/reject": lucia, "GET /admin/vendors": page([]) });
  await pressInDialog("Reject");
  await screen.findByText("No applications waiting");
  expect(fakeApi.callsTo("POST /admin/vendors/:id/reject")[1]).toMatchObject({
    params: { id: "lucia" },
    body: { reason: "No proof of insurance" },
  });
});

test("search finds a suspended vendor, who can only be reinstated", async () => {
  const suspended = { ...lucia, approval: "suspended", rejectReason: "Unsafe" } as const;
  open({ "GET /admin/vendors": ({ query }) => page(query.q === "luc" ? [suspended] : []) });
  await choose("Vendors");
  await type("Search by name or email", "luc");

  await screen.findByRole("button", { name: "Reinstate Lucia Ferrari" });
  expect(screen.getByText("Reason: Unsafe")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Suspend|Accept|Reject) Lucia/ })).toBeNull();
});

test("a part shows none of the last part's items while it loads, and keeps the search", async () => {
  let answer = (_: Page<Booking>) => {};
  open({ "GET /admin/bookings": () => new Promise((resolve) => (answer = resolve)) });
  await choose("Vendors");
  await type("Search by name or email", "luc");
  await waitFor(() => expect(fakeApi.callsTo("GET /admin/vendors").at(-1)?.query.q).toBe("luc"));
  await screen.findByText("Lucia Ferrari");

  await choose("Bookings");
  expect(screen.queryByText("Lucia Ferrari")).toBeNull();
  answer(page([]));
  await screen.findByText("Nothing matches");
  expect(fakeApi.callsTo("GET /admin/bookings")).toMatchObject([{ query: { q: "luc" } }]);
});

test("an entry of the record opens its booking", async () => {
  const refund: AdminAction = {
    id: "entry",
    action: "booking_refunded",
    admin: person("me", "Ada"),
    subject: lucia,
    refId: "booking",
    detail: "$132.00",
    reason: null,
    createdAt: at,
  };
  const { currentRoute } = open({ "GET /admin/actions": page([refund]) });
  await choose("Record");
  await press(/Refunded a dispute/);
  expect(currentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "booking" } });
});

test("a dispute shows its reason, and a refund states the amount first", async () => {
  const booking = testBooking({
    status: "disputed",
    disputeReason: "He never came.",
    totalCents: 13200,
    actions: ["refund", "dismiss"],
  });
  open({ "GET /admin/disputes": page([booking]), "POST /admin/bookings/:id/refund": booking });
  await choose(/^Disputes/);
  await screen.findByText("He never came.");
  expect(screen.getByRole("button", { name: "Return to completed" })).toBeEnabled();

  await press("Refund");
  await screen.findByText("Refund $132.00?");
  expect(fakeApi.callsTo("POST /admin/bookings/:id/refund")).toEqual([]);
  await pressInDialog("Refund");
  await screen.findByText("Booking refunded");
  expect(fakeApi.callsTo("POST /admin/bookings/:id/refund")).toHaveLength(1);
});

test("a report shows the content, and says what removing it will do", async () => {
  const report: Report = {
    id: "report",
    kind: "review",
    refId: "review",
    reason: "This names my child.",
    createdAt: at,
    reporter: person("lucia", "Lucia Ferrari"),
    subject: { ...person("sam", "Sam Rivera"), hasProfile: false },
    texts: ["1 of 5 stars", "Awful"],
    media: [],
  };
  open({ "GET /admin/reports": page([report]), "POST /admin/reports/:id/remove": { ok: true } });
  await choose("Reports");
  await screen.findByText("Awful");

  await press("Remove");
  await screen.findByText(/no longer counts towards the vendor's rating/);
  await pressInDialog("Remove");
  await screen.findByText("Content removed");
});

test("a retry that fails says that the payment is still stuck", async () => {
  const payment: StuckPayment = {
    id: "payout-booking",
    bookingId: "booking",
    booked: true,
    kind: "payout",
    state: "owed",
    amountCents: 12000,
    surfer: person("sam", "Sam Rivera"),
    vendor: lucia,
    lastError: "The bank account is closed.",
    createdAt: at,
    nextTryAt: at,
  };
  open({
    "GET /admin/payments": page([payment]),
    "POST /admin/payments/:bookingId/retry": { finished: false },
  });
  await choose("Payments");
  await screen.findByText("The bank account is closed.");

  await press("Retry now");
  await pressInDialog("Retry now");
  await screen.findByText("Still stuck. Lineup will keep trying.");
});

test("the beach form refuses a place outside the county, and reads a pasted minus sign", async () => {
  const place = { name: "Horseshoe", area: "La Jolla", lat: 32.84, lng: -117.28 };
  const beach: ManagedBeach = { ...place, id: "beach", vendorCount: 0, retired: false };
  open({ "GET /admin/beaches": page([]), "POST /admin/beaches": beach });
  await choose("Beaches");
  await press("Add a beach");
  await type("Name", "Horseshoe");
  await type("Area", "La Jolla");
  await type("Latitude", "36.95");
  await type("Longitude", "−117.28");
  await press("Save");
  await screen.findByText(/Give a latitude in San Diego County/);
  expect(fakeApi.callsTo("POST /admin/beaches")).toEqual([]);

  await type("Latitude", "32.84");
  await press("Save");
  await screen.findByText("Beach added");
  expect(fakeApi.callsTo("POST /admin/beaches")).toMatchObject([{ body: place }]);
});

test("offline, the queue can be read but not acted on", async () => {
  open();
  const accept = await screen.findByRole("button", { name: "Accept Lucia Ferrari" });
  act(() => fakeApi.setOnline(false));

  await waitFor(() => expect(accept).toBeDisabled());
  expect(screen.getByText("Reconnect to act on anything here.")).toBeOnTheScreen();
});
