import { screen, waitFor } from "@testing-library/react-native";
import { testBooking } from "@/testing/bookings";
import { slotsFor } from "@/testing/checkout";
import { fakeApi } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { MoveSession } from "./MoveSession";

it("proposes an open start other than the booking's own", async () => {
  const PROPOSE = "POST /bookings/:id/reschedule";
  const booking = testBooking({ actions: ["reschedule"] });
  const { currentRoute } = renderScreen(MoveSession, {
    params: { bookingId: "b1" },
    api: { "GET /bookings/:id": booking, "GET /bookings/:id/slots": slotsFor, [PROPOSE]: booking },
  });
  await press("9:30 AM", "radio");
  expect(screen.queryByRole("radio", { name: "9:00 AM" })).toBeNull();
  await press("Propose Thu, Jun 3 at 9:30 AM");

  await waitFor(() => expect(currentRoute().name).toBe("BookingDetail"));
  expect(fakeApi.callsTo(PROPOSE)[0].body).toEqual({ startAt: "2027-06-03T16:30:00.000Z" });
});
