import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { spanOf } from "@/domain/slots";
import { queryClient } from "@/services/queryClient";
import { setFilters } from "@/stores/filters";
import { bookableVendor, checkoutReplies, slotsFor } from "@/testing/checkout";
import { fakeApi, type Replies } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { Book } from "./Book";

const open = (params = {}, api: Replies = {}) =>
  renderScreen(Book, {
    params: { vendorId: "vera", ...params },
    api: { ...checkoutReplies, ...api },
  });
const radio = (name: string | RegExp) => screen.findByRole("radio", { name });
const lastHold = () => fakeApi.callsTo("POST /bookings").at(-1)?.body;

it("opens on the first open day, and says each start's tide", async () => {
  open();
  expect(await radio("Wednesday, June 2, has openings")).toBeChecked();
  expect(await radio("Tuesday, June 8")).toBeDisabled();
  await radio("9:00 AM, tide 2.1 ft, rising");
  expect(screen.getByRole("img", { name: /^Tide and light/ })).toHaveAccessibleName(
    "Tide and light. Sunrise at 5:41 AM. High tide of 4.1 ft at 7:00 PM. Sunset at 7:53 PM.",
  );
});

it("starts from Home's beach and date", async () => {
  setFilters({ beachId: "tourmaline", date: "2027-06-10" });
  open();
  await press(/^8:30 AM/, "radio");
  await press("Pay");
  expect(lastHold()).toMatchObject({
    beachId: "tourmaline",
    startAts: ["2027-06-10T15:30:00.000Z"],
  });
});

it("ignores whatever in a link this vendor can't offer", async () => {
  open({ beachId: "elsewhere", date: "2020-01-01", durationMin: 7, startAt: "soon" });
  expect(await radio("Wednesday, June 2, has openings")).toBeChecked();
  expect(await radio("La Jolla Shores")).toBeChecked();
  expect(await radio("1 h")).toBeChecked();
});

it("offers the nearest start when a longer session no longer fits", async () => {
  open({ date: "2027-06-10" });
  await press(/^10:00 AM/, "radio");
  await press("2 h", "radio");
  await press("Use Thu, Jun 10 at 9:00 AM");
  expect(screen.getByTestId("order-summary")).toHaveTextContent(/9:00 – 11:00 AM.*Total\$176\.00$/);
});

it("warns of the half refund only when the start is under 24 h away", async () => {
  open();
  await press(/^8:30 AM/, "radio");
  screen.getByText("If you cancel once it's accepted, you get back half: $44.00.");
  await press(/^9:30 AM/, "radio");
  screen.getByText("Free cancellation until Tue, Jun 1 at 9:30 AM");
});

it("checks each lesson of a daily series, and lets one be changed", async () => {
  open({ date: "2027-06-07" });
  await press(/^9:00 AM/, "radio");
  await press("More lessons");
  await press("Daily", "radio");
  expect(screen.getByTestId("lesson-2")).toHaveTextContent(
    /Tue, Jun 8.*Not available at this time/,
  );
  expect(screen.queryByRole("button", { name: "Pay" })).toBeNull();

  await press(/^Change lesson 2/);
  fireEvent.press(screen.getAllByTestId("day-2027-06-09")[1]);
  fireEvent.press(screen.getAllByRole("radio", { name: /^8:00 AM/ })[1]);
  await press("Pay");
  expect(lastHold()?.startAts).toEqual(["2027-06-07T16:00:00.000Z", "2027-06-09T15:00:00.000Z"]);
});

it("offers a series only with an instructor", async () => {
  open({}, { "GET /vendors/:id": bookableVendor({ type: "coach" }) });
  await radio(/^9:00 AM/);
  expect(screen.queryByRole("button", { name: "More lessons" })).toBeNull();
});

it("shows a clash, and drops the start that was taken", async () => {
  open({ date: "2027-06-10" });
  await press(/^9:00 AM/, "radio");
  const message = "Slot no longer available";
  fakeApi.reply({
    "GET /vendors/:id/slots": (call) =>
      slotsFor(call, [spanOf(Date.parse("2027-06-10T16:00:00Z"), 60)]),
    "POST /bookings": () => {
      throw new ApiError(409, "slot_unavailable", message, { "startAts.0": message });
    },
  });
  await press("Pay");
  await screen.findByText(message);
  expect(screen.queryByRole("radio", { name: /^9:00 AM/ })).toBeNull();
});

it("keeps its choices in the address, and starts from them again", async () => {
  const series = {
    beachId: "tourmaline",
    durationMin: 90,
    date: "2027-06-09",
    startAt: "2027-06-09T16:00:00.000Z,2027-06-10T16:00:00.000Z",
  };
  const { currentRoute } = open({ date: series.date });
  for (const choice of ["Tourmaline", "1.5 h", /^9:00 AM/]) await press(choice, "radio");
  await press("More lessons");
  await press("Daily", "radio");
  expect(currentRoute().params).toEqual({ vendorId: "vera", ...series });

  screen.unmount();
  open(series);
  await screen.findByText("All 2 times are open");
  expect(await radio("Daily")).toBeChecked();
  expect(screen.getByTestId("order-summary")).toHaveTextContent(/Jun 10Tourmaline.*\$264\.00$/);
});

it("shows no start from an earlier visit, since it may have been taken", async () => {
  const link = { startAt: "2027-06-10T16:00:00Z" };
  open(link);
  await radio(/^9:00 AM/);
  screen.unmount();
  await waitFor(() => expect(queryClient.getQueriesData({ queryKey: ["slots"] })).toEqual([]));

  let answer = () => {};
  const reply = new Promise<void>((resolve) => (answer = resolve));
  const taken = [spanOf(Date.parse(link.startAt), 60)];
  open(link, { "GET /vendors/:id/slots": (call) => reply.then(() => slotsFor(call, taken)) });
  await screen.findByLabelText("Loading open times");
  expect(screen.queryByRole("radio", { name: /[AP]M/ })).toBeNull();
  expect(screen.getByRole("button", { name: "Pay" })).toBeDisabled();
  answer();
  await screen.findByText("9:00 AM won't work");
});

it("still offers starts when the tides fail to load", async () => {
  const fault = () => Promise.reject(new ApiError(500, "internal", "Sorry."));
  open({}, { "GET /beaches/:id/conditions": fault });
  await screen.findByText(/^The tides didn't load/);
  await radio("9:00 AM");
});

it("offers no form for a saved profile whose vendor has since been hidden", async () => {
  queryClient.setQueryData(["vendors", "profile", "vera"], bookableVendor());
  const gone = () => Promise.reject(new ApiError(404, "not_found", "No such vendor."));
  open({}, { "GET /vendors/:id": gone });
  await screen.findByText("Not taking bookings");
});

it("holds nothing while the note is too long", async () => {
  open();
  await press(/^9:00 AM/, "radio");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "a".repeat(501));
  await press("Pay");
  screen.getByText("Use at most 500 characters.");
  expect(lastHold()).toBeUndefined();
});

it("says why a hidden vendor can't be booked", async () => {
  const unbookable = { code: "hidden" as const, message: "Vera isn't taking bookings." };
  const { currentRoute } = open({}, { "GET /vendors/:id": bookableVendor({ unbookable }) });
  await screen.findByText(unbookable.message);
  await press("Find someone else");
  await waitFor(() => expect(currentRoute().name).toBe("Tabs"));
});
