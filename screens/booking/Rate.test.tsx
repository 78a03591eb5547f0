import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { testBooking } from "@/testing/bookings";
import { fakeApi } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { Rate } from "./Rate";

const REVIEW = "POST /bookings/:id/review";

it("needs stars, keeps the comment through a failure, and leads back to the booking", async () => {
  const { currentRoute } = renderScreen(Rate, {
    params: { bookingId: "b1" },
    api: {
      "GET /bookings/:id": testBooking({ status: "completed", actions: ["review"] }),
      [REVIEW]: () => Promise.reject(new ApiError(503, "unavailable", "Try again in a moment.")),
    },
  });
  expect(await screen.findByRole("button", { name: "Send review" })).toBeDisabled();
  await press("4 stars", "radio");
  fireEvent.changeText(screen.getByLabelText("Comment (optional)"), "Patient");
  screen.getByText("7/500");
  await press("Send review");
  await screen.findByText("Try again in a moment.");

  const review = { id: "r1", stars: 4, comment: "Patient" };
  const rated = testBooking({ status: "completed", review });
  fakeApi.reply({ "GET /bookings/:id": rated, [REVIEW]: rated });
  await press("Send review");
  await waitFor(() => expect(currentRoute().name).toBe("BookingDetail"));
  expect(fakeApi.callsTo(REVIEW)[1].body).toEqual({ stars: 4, comment: "Patient" });
});
