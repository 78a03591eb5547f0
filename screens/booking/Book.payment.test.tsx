import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { openBrowserAsync } from "expo-web-browser";
import { MINUTE } from "@/domain/time";
import { userStorage } from "@/services/userStorage";
import { testBooking } from "@/testing/bookings";
import { checkoutReplies } from "@/testing/checkout";
import { fakeApi, page, type Replies, TEST_NOW } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { Book } from "./Book";

jest.mock("expo-haptics", () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: "success", Warning: "warning" },
}));

const PAY = "POST /bookings/:id/pay";
const paid = { bookings: [testBooking({ status: "requested" })] };
const holdIds = () => fakeApi.callsTo("POST /bookings").map(({ body }) => body.id);
const paidIds = () => fakeApi.callsTo(PAY).map(({ params }) => params.id);
const payButton = () => screen.getByRole("button", { name: "Pay $132.00" });

const open = (api: Replies = {}) =>
  renderScreen(Book, {
    params: { vendorId: "vera", startAt: "2027-06-10T16:00:00Z", durationMin: 90 },
    api: { ...checkoutReplies, ...api },
  });

async function openSheet(api?: Replies) {
  const view = open(api);
  await screen.findByRole("radio", { name: /^9:00 AM/ });
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Goofy-footed");
  await press("Pay");
  await waitFor(() => expect(payButton()).toBeEnabled());
  return view;
}

/** Refuses with each error in turn, and then takes the payment. */
const failingWith =
  (...errors: ApiError[]) =>
  () => {
    const error = errors.shift();
    if (error) throw error;
    return paid;
  };

it("pays once on a double tap, buzzes, and opens the booking", async () => {
  const { currentRoute } = await openSheet({ [PAY]: paid });
  const pay = payButton();
  await act(async () => [pay, pay].forEach((button) => fireEvent.press(button)));

  await waitFor(() =>
    expect(currentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "b1" } }),
  );
  expect(paidIds()).toEqual(holdIds());
  expect(notificationAsync).toHaveBeenCalledWith("success");
  expect(fakeApi.callsTo("DELETE /bookings/:id/hold")).toEqual([]);
});

it("shows a refusal, and takes a new hold for the next card", async () => {
  const refusal = new ApiError(402, "payment_refused", "Insufficient funds.");
  const { currentRoute } = await openSheet({ [PAY]: failingWith(refusal) });
  await press("Pay $132.00");
  await screen.findByText("Insufficient funds.");
  await press("Amex ending 0005", "radio");
  await press("Pay $132.00");

  await waitFor(() => expect(currentRoute().name).toBe("BookingDetail"));
  expect(new Set(holdIds()).size).toBe(2);
  expect(paidIds()).toEqual(holdIds());
  expect(fakeApi.callsTo(PAY).map(({ body }) => body.cardToken)).toEqual(["visa", "amex"]);
  expect(fakeApi.callsTo("POST /bookings")[1].body.note).toBe("Goofy-footed");
});

it("repeats the same payment through a server fault and a pending answer", async () => {
  const { currentRoute } = await openSheet({
    [PAY]: failingWith(
      new ApiError(503, "unavailable", "Try again."),
      new ApiError(409, "payment_pending", "Still waiting."),
    ),
  });
  await press("Pay $132.00");

  await waitFor(() => expect(currentRoute().name).toBe("BookingDetail"));
  const [id] = holdIds();
  expect([holdIds(), paidIds()]).toEqual([[id], [id, id, id]]);
});

it("neither drops the hold nor takes another while the result is unknown", async () => {
  const { currentRoute } = await openSheet({
    [PAY]: () => Promise.reject(new ApiError(409, "payment_pending", "Still waiting.")),
  });
  await press("Pay $132.00");
  await screen.findByText("Confirming your payment");
  await press("Close");
  expect(screen.getByRole("button", { name: "Pay" })).toBeDisabled();

  fakeApi.reply({ [PAY]: paid });
  await waitFor(() => expect(currentRoute().name).toBe("BookingDetail"));
  expect(holdIds()).toHaveLength(1);
  expect(fakeApi.callsTo("DELETE /bookings/:id/hold")).toEqual([]);
});

describe("when paying keeps getting a server fault", () => {
  const RELEASE = "DELETE /bookings/:id/hold";
  const fault = () => Promise.reject(new ApiError(500, "internal", "Something went wrong."));
  const begun = { [PAY]: fault, [RELEASE]: { released: false } };

  it("calls off a payment that never began, so that the next one is safe", async () => {
    const { currentRoute } = await openSheet({ [PAY]: fault });
    await press("Pay $132.00");
    await screen.findByText("The payment didn't go through.");
    expect(fakeApi.callsTo(RELEASE).map(({ params }) => params.id)).toEqual(holdIds());

    fakeApi.reply({ [PAY]: paid });
    await press("Pay $132.00");
    await waitFor(() => expect(currentRoute().name).toBe("BookingDetail"));
    const [first, second] = holdIds();
    expect(paidIds()).toEqual([first, first, first, second]);
  });

  it("offers no second payment while the first may have been taken, and finds its booking", async () => {
    const { currentRoute } = await openSheet(begun);
    await press("Pay $132.00");
    await screen.findByText("Your payment isn't confirmed yet");
    expect(screen.queryByRole("button", { name: "Pay $132.00" })).toBeNull();

    fakeApi.reply({ "GET /bookings/:id": ({ params }) => testBooking({ id: params.id }) });
    await press("Check again");
    await waitFor(() => expect(currentRoute().params).toEqual({ bookingId: holdIds()[0] }));
    expect(holdIds()).toHaveLength(1);
  });

  it("gives up only once the server can no longer book that hold", async () => {
    await openSheet(begun);
    await press("Pay $132.00");
    await screen.findByText("Your payment isn't confirmed yet");
    await act(async () => fakeApi.setNow(TEST_NOW + 20 * MINUTE));
    await press("Check again");
    await waitFor(() => expect(screen.getByRole("button", { name: "Check again" })).toBeEnabled());

    await act(async () => fakeApi.setNow(TEST_NOW + 22 * MINUTE));
    await press("Check again");
    await screen.findByText("The payment didn't go through.");
    expect(await userStorage("me").getItem("payment")).toBeNull();
  });
});

it("claims no result when the sign-in ends before the answer", async () => {
  await openSheet({ [PAY]: failingWith(new ApiError(401, "signed_out", "Sign in again.")) });
  await press("Pay $132.00");
  await screen.findByText("Sign in to see under Active whether your payment went through.");
});

it("follows up the payment that a restart cut off", async () => {
  const storage = userStorage("me");
  await storage.setItem("payment", JSON.stringify({ holdId: "earlier", cardToken: "visa" }));
  open();
  await screen.findByText("Your last payment went through");
  expect(paidIds()).toEqual(["earlier"]);
  expect(await storage.getItem("payment")).toBeNull();
});

it("gives the hold up when the sheet closes", async () => {
  await openSheet();
  await press("Close");
  const released = fakeApi.callsTo("DELETE /bookings/:id/hold").map(({ params }) => params.id);
  expect(released).toEqual(holdIds());
  expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Goofy-footed");
});

it("lets a surfer with no card add one on the processor's page", async () => {
  const ADD = "Add a card to pay";
  open({
    "GET /payments/methods": page([]),
    "POST /payments/methods": { url: "https://pay.example.com/cards" },
  });
  await screen.findByRole("radio", { name: /^9:00 AM/ });
  await press("Pay");
  await waitFor(() => expect(screen.getByRole("button", { name: ADD })).toBeEnabled());
  expect(screen.queryByRole("button", { name: "Pay $132.00" })).toBeNull();
  fakeApi.reply({ "GET /payments/methods": page([{ token: "new", label: "Visa ending 1881" }]) });
  await press(ADD);

  expect(openBrowserAsync).toHaveBeenCalledWith("https://pay.example.com/cards");
  expect(await screen.findByRole("radio", { name: "Visa ending 1881" })).toBeChecked();
});
