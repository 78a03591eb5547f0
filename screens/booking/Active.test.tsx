import { act, fireEvent, screen } from "@testing-library/react-native";
import { activeRows } from "@/components/booking/activeRows";
import { HOUR, iso } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { testBooking } from "@/testing/bookings";
import { fakeApi, page, TEST_NOW } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { Active } from "./Active";

const vera = { id: "vera", role: "vendor" as const };
const request = (changes: Partial<Booking>) =>
  testBooking({ status: "requested", actions: ["accept", "decline"], ...changes });

it("counts down to the next confirmed session, and opens it", async () => {
  const sooner = testBooking({ id: "asked", status: "requested", startAt: iso(TEST_NOW + HOUR) });
  const next = testBooking({
    startAt: iso(TEST_NOW + 51.5 * HOUR),
    lessonNumber: 2,
    lessonCount: 5,
  });
  const { currentRoute } = renderScreen(Active, { api: { "GET /bookings": page([sooner, next]) } });
  expect(await screen.findByTestId("countdown")).toHaveTextContent(/2 days 3 hVera Vendor/);
  screen.getByText("Lesson 2 of 5");
  fireEvent.press(screen.getByTestId("countdown"));
  expect(currentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "b1" } });
});

it("shows each segment's own bookings", async () => {
  const cancelled = testBooking({ status: "cancelled" });
  renderScreen(Active, {
    api: { "GET /bookings": ({ query }) => page(query.segment === "history" ? [cancelled] : []) },
  });
  await screen.findByText("No active bookings");
  await press("Past", "tab");
  await screen.findByText("No past sessions");
  await press("History", "tab");
  await screen.findByText("Cancelled");
});

it("lifts requests to the top, from pages that have not loaded too", async () => {
  const series = [1, 2].map((n) => request({ id: `lesson${n}`, seriesId: "s" }));
  renderScreen(Active, {
    user: vera,
    api: {
      "GET /bookings": ({ query }) => {
        if (query.cursor) return page([], "still more");
        return query.status ? page(series) : page([testBooking(), series[0]], "more");
      },
    },
  });
  await screen.findByRole("button", { name: "Accept all 2 lessons" });
  screen.getByTestId("booking-lesson2");
  expect(activeRows([testBooking(), series[0]], series).map(({ id }) => id)).toEqual([
    "waiting",
    "lesson1",
    "lesson2",
    "others",
    "b1",
  ]);
});

it("accepts one request on a double tap, and says when its card fails", async () => {
  const ACCEPT = "POST /bookings/:id/accept";
  renderScreen(Active, {
    user: vera,
    api: {
      "GET /bookings": page([request({ id: "first" }), request({ id: "second" })]),
      [ACCEPT]: testBooking({ id: "first", status: "declined" }),
    },
  });
  const buttons = await screen.findAllByRole("button", { name: "Accept" });
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  clock.mockRestore();

  await screen.findByText("The card could not be charged, so the request had to be declined.");
  expect(fakeApi.callsTo(ACCEPT).map(({ params }) => params.id)).toEqual(["first"]);
});

it("keeps the list offline, with its answers disabled", async () => {
  renderScreen(Active, { user: vera, api: { "GET /bookings": page([request({})]) } });
  await screen.findByText("Needs your answer");
  await act(async () => fakeApi.setOnline(false));
  expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
});
