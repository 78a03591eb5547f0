import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { HOUR, iso, MINUTE } from "@/domain/time";
import type { User } from "@/domain/wire/account";
import { testBooking } from "@/testing/bookings";
import { conditionsFor } from "@/testing/checkout";
import { fakeApi, type Replies, TEST_NOW } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { BookingDetail } from "./BookingDetail";

const mockFiles = new Map<string, string>();
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(...parts: string[]) {
    const uri = parts.join("/");
    return { uri, create: jest.fn(), write: (text: string) => mockFiles.set(uri, text) };
  },
}));

const vera: Partial<User> = { id: "vera", role: "vendor" };

function open(changes: Parameters<typeof testBooking>[0], user?: Partial<User>, api?: Replies) {
  return renderScreen(BookingDetail, {
    params: { bookingId: "b1" },
    user,
    api: {
      "GET /bookings/:id": testBooking(changes),
      "GET /beaches/:id/conditions": conditionsFor,
      ...api,
    },
  });
}

it("tells a surfer the deadline, the place, the tide and what was charged", async () => {
  open({
    status: "requested",
    deadline: { kind: "answer", at: iso(TEST_NOW + 24 * HOUR) },
    meetingPoint: "Tower 32",
    receipt: { capturedCents: 0 },
  });
  await screen.findByText(
    "Vera Vendor has until Wed, Jun 2 at 9:00 AM to answer. You're charged $132.00 only if they accept.",
  );
  await screen.findByText("Tide 2.1 ft, rising");
  screen.getByText("Tower 32");
  expect(screen.getByTestId("receipt")).toHaveTextContent(/Authorised\$132\.00Charged\$0\.00$/);
});

it("shows a vendor their payout, and no button that the server did not offer", async () => {
  open({ status: "requested", actions: [] }, vera);
  await screen.findByText("Surfer · Beginner");
  expect(screen.getByTestId("receipt")).toHaveTextContent(/You get\$120\.00Paid 72 h after/);
  expect(screen.queryByRole("button", { name: /Accept|Decline|Cancel/ })).toBeNull();
});

it("leads from a late cancellation to moving the session", async () => {
  const { currentRoute } = open({ actions: ["cancel", "reschedule"], refundOnCancelCents: 6600 });
  await press(/Cancel session/);
  await press("Move it instead");
  expect(currentRoute()).toEqual({ name: "MoveSession", params: { bookingId: "b1" } });
});

it("cancels only for the refund that it stated, and states a changed one", async () => {
  const CANCEL = "POST /bookings/:id/cancel";
  open({ actions: ["cancel"], refundOnCancelCents: 13200 });
  await press(/^Cancel session/);
  fireEvent.changeText(screen.getByLabelText("Reason (optional)"), "Ear infection");
  fakeApi.reply({
    "GET /bookings/:id": testBooking({ actions: ["cancel"], refundOnCancelCents: 6600 }),
    [CANCEL]: () => Promise.reject(new ApiError(409, "refund_changed", "The refund has changed.")),
  });
  await press("Cancel and refund $132.00");
  await screen.findByText("The refund has changed.");

  const cancelled = testBooking({
    status: "cancelled",
    cancelledBy: "surfer",
    receipt: { refundedCents: 6600 },
  });
  await screen.findByRole("button", { name: "Cancel and refund $66.00" });
  fakeApi.reply({ "GET /bookings/:id": cancelled, [CANCEL]: cancelled });
  await press("Cancel and refund $66.00");
  await screen.findByText("You cancelled this session. $66.00 was refunded to your card.");
  expect(fakeApi.callsTo(CANCEL).map(({ body }) => body)).toEqual([
    { reason: "Ear infection", expectedRefundCents: 13200 },
    { reason: "Ear infection", expectedRefundCents: 6600 },
  ]);
});

it("asks again when Start is due, and not in between", async () => {
  jest.useFakeTimers();
  fakeApi.setNow(TEST_NOW);
  const startAt = iso(TEST_NOW + 17 * MINUTE);
  open({ startAt }, vera);
  await screen.findByTestId("status");
  fakeApi.reply({ "GET /bookings/:id": testBooking({ startAt, actions: ["start"] }) });

  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(MINUTE + 1000));
  await screen.findByRole("button", { name: "Start" });
});

it("accepts the proposal that is on screen, by its start", async () => {
  const ACCEPT = "POST /bookings/:id/reschedule/accept";
  const startAt = iso(TEST_NOW + 72 * HOUR);
  open({ proposal: { startAt, by: "vendor" }, actions: ["reschedule/accept"] }, undefined, {
    [ACCEPT]: testBooking({ startAt }),
  });
  await screen.findByText(/you can cancel and get the full \$132\.00 back/);
  await press("Accept new time");
  expect(fakeApi.callsTo(ACCEPT)[0].body).toEqual({ startAt });
});

it("hands the calendar file to the share sheet", async () => {
  open({}, undefined, { "GET /bookings/:id/calendar.ics": "BEGIN:VCALENDAR" });
  await press("Add to calendar");
  const uri = "file:///cache/lineup-2027-06-03.ics";
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ mimeType: "text/calendar" }),
    ),
  );
  expect(mockFiles.get(uri)).toBe("BEGIN:VCALENDAR");
});

it("shows an admin both people, the complaint and all the money", async () => {
  open({ status: "disputed", disputeReason: "No one came" }, { id: "admin", role: "admin" });
  await screen.findByText("“No one came”");
  screen.getByText("Kai Moana");
  screen.getByText("Vera Vendor");
  expect(screen.getByTestId("receipt")).toHaveTextContent(/Charged.*The vendor gets.*On hold/);
  expect(screen.queryByRole("button", { name: /Message|Book again/ })).toBeNull();
});

it("says so when the booking is someone else's", async () => {
  renderScreen(BookingDetail, { params: { bookingId: "other" } });
  await screen.findByText("Booking not found");
});
