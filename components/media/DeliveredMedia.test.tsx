import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { testBooking } from "@/testing/bookings";
import { fakeApi } from "@/testing/fakeApi";
import { fakeMedia, testMedia } from "@/testing/fakeMedia";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { DeliveredMedia } from "./DeliveredMedia";

const { vendor, surfer } = testBooking();
const filmed = (changes = {}) =>
  testBooking({
    status: "completed",
    vendor: { ...vendor, type: "videographer" },
    actions: [],
    ...changes,
  });

const show = (booking, viewer = surfer) =>
  renderScreen(() => <DeliveredMedia booking={booking} />, {
    user: { id: viewer.id },
    api: { "POST /bookings/:id/media": booking, "DELETE /bookings/:id/media/:itemId": booking },
  });

test.each([
  ["a lesson", { vendor: { ...vendor, type: "instructor" } }],
  ["a session that has not begun", { status: "confirmed" }],
])("%s has no gallery", (_, changes) => {
  show(filmed(changes));
  expect(screen.queryByText("Photos and clips")).toBeNull();
});

test("a surfer who is still waiting is told so, and cannot upload", () => {
  show(filmed());
  expect(screen.getByText(/You’ll be notified when/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add photos or clips" })).toBeNull();
});

test("a large delivery shows its first nine until asked for all", () => {
  const deliveredMedia = Array.from({ length: 12 }, (_, index) => ({
    id: `d${index}`,
    ...testMedia(`m${index}`, index === 0 ? "video" : "photo"),
  }));
  show(filmed({ deliveredMedia }));
  expect(screen.getByText("11 photos and 1 clip")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Photo 10 of 12" })).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Show all 12" }));
  fireEvent.press(screen.getByRole("button", { name: "Photo 12 of 12" }));
  expect(screen.getByRole("button", { name: "Save or share at full size" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Withdraw" })).toBeNull();
});

test("the vendor's picks are uploaded and delivered to this booking", async () => {
  const booking = filmed({ actions: ["media"] });
  show(booking, vendor);
  fakeMedia.willPick("a.mp4", "b.jpg");
  fireEvent.press(screen.getByRole("button", { name: "Add photos or clips" }));
  await waitFor(() =>
    expect(fakeApi.callsTo("POST /bookings/:id/media")).toMatchObject([
      { params: { id: booking.id }, body: { mediaId: "a.mp4" } },
      { params: { id: booking.id }, body: { mediaId: "b.jpg" } },
    ]),
  );
  await waitFor(() => expect(screen.queryByLabelText("Uploads")).toBeNull());
});

test("the vendor withdraws the file on show, after a question", async () => {
  const deliveredMedia = ["d1", "d2"].map((id) => ({ id, ...testMedia(`file-${id}`) }));
  const booking = filmed({ actions: ["media", "media/withdraw"], deliveredMedia });
  show(booking, vendor);
  await press("Photo 2 of 2");
  await press("Withdraw");
  // iOS reports when a modal has gone.
  act(() => screen.UNSAFE_queryAllByType(Modal).forEach((modal) => modal.props.onDismiss?.()));
  expect(screen.getByText("Withdraw this photo?")).toBeOnTheScreen();

  await press("Withdraw");
  await waitFor(() => expect(screen.queryByText("Withdraw this photo?")).toBeNull());
  expect(fakeApi.callsTo("DELETE /bookings/:id/media/:itemId")).toMatchObject([
    { params: { id: booking.id, itemId: "d2" } },
  ]);
});
