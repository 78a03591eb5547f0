import { screen, waitFor } from "@testing-library/react-native";
import { bodiesSentTo, fakeApi } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderAsVendor } from "@/testing/renderAsVendor";
import { ApiError } from "@/utils/errors";
import { Schedule } from "./Schedule";

const HOURS = "PUT /vendors/me/availability";
const BLACKOUT = "PUT /vendors/me/blackouts/:date";

test("a day takes several windows within daylight, and copies them to other days", async () => {
  renderAsVendor(Schedule);
  await press("Wednesday: Sunrise to 12 PM");
  await press("Add more hours");
  await press("Until 4 PM");
  // In June the sun sets just before 8 PM.
  expect(screen.getByRole("radio", { name: "7:30 PM" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "8:30 PM" })).toBeNull();
  await press("Sunset", "radio");
  await press("Friday", "checkbox");
  await press("Save hours");

  await screen.findByRole("button", { name: "Friday: Sunrise to 12 PM, 1 PM to sunset" });
  expect(bodiesSentTo(HOURS)).toEqual([
    {
      rules: [3, 5].flatMap((weekday) => [
        { weekday, startMin: 0, endMin: 720 },
        { weekday, startMin: 780, endMin: 1440 },
      ]),
    },
  ]);
});

test("a shortcut asks before it replaces the vendor's own hours", async () => {
  renderAsVendor(Schedule);
  await press("All day", "radio");
  expect(bodiesSentTo(HOURS)).toEqual([]);
  await press("Replace");
  await waitFor(() => expect(screen.getAllByLabelText(/day: Sunrise to sunset$/)).toHaveLength(7));
});

test("closing a day asks before it drops changed hours", async () => {
  renderAsVendor(Schedule);
  await press(/^Wednesday/);
  await press("Add more hours");
  await press("Close");
  await press("Keep editing");
  expect(screen.getByRole("button", { name: "From 1 PM" })).toBeOnTheScreen();
});

test("closing the last open day warns that it hides the profile", async () => {
  renderAsVendor(Schedule);
  await press(/^Wednesday/);
  await press("Off", "tab");
  expect(screen.getByText(/your profile will be hidden/)).toBeOnTheScreen();
});

test("a blackout over a booking shows the conflict, which opens the booking", async () => {
  const { change, currentRoute } = renderAsVendor(Schedule, { bookedDates: ["2027-06-09"] });
  const times = { startAt: "2027-06-09T16:00:00.000Z", endAt: "2027-06-09T17:00:00.000Z" };
  fakeApi.reply({
    [BLACKOUT]: ({ params: { date = "" } }) =>
      change({
        blackouts: [date],
        conflicts: [{ bookingId: "b1", surferName: "Sam", cause: "blackout", ...times }],
      }),
  });
  await press("Days off", "tab");
  await press("Wednesday, June 9, has a booking", "checkbox");
  expect(screen.getByText("What's booked on Wed, Jun 9 still stands.")).toBeOnTheScreen();
  await press(/On a day off · Sam/);
  expect(currentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "b1" } });
});

test("a blackout that fails is taken back", async () => {
  renderAsVendor(Schedule);
  fakeApi.reply({ [BLACKOUT]: () => Promise.reject(new ApiError(503, "x", "Down.")) });
  await press("Days off", "tab");
  await press("Thursday, June 10", "checkbox");
  expect(await screen.findByText("Down.")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByTestId("day-2027-06-10")).not.toBeChecked());
});

test("notice and the gap are saved as they are chosen", async () => {
  renderAsVendor(Schedule);
  await press("Rules", "tab");
  await press("1 day", "radio");
  await press("30 min", "radio");
  await waitFor(() =>
    expect(bodiesSentTo("PATCH /vendors/me")).toEqual([{ noticeMin: 1440 }, { bufferMin: 30 }]),
  );
});
