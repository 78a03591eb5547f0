import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { FlatList } from "react-native";
import { HOUR, iso } from "@/domain/time";
import { useLiveChat } from "@/hooks/chat";
import { historyQuery } from "@/services/chat/cache";
import { queryClient } from "@/services/queryClient";
import { testBooking } from "@/testing/bookings";
import { testMessage, testThread } from "@/testing/chats";
import { fakeApi, page, TEST_NOW } from "@/testing/fakeApi";
import { testMedia } from "@/testing/fakeMedia";
import { fakeSocket } from "@/testing/fakeSocket";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ChatThread } from "./ChatThread";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

function LiveThread(props) {
  useLiveChat();
  return <ChatThread {...props} />;
}

async function open({ bookings = [], later = [], ...thread } = {}) {
  const api = {
    "GET /threads/:id": testThread(thread),
    "GET /threads/:id/messages": page([...later, testMessage(1, "Hello")]),
    "POST /reports": { id: "r1" },
    "GET /bookings": page(bookings),
  };
  const view = renderScreen(LiveThread, { params: { threadId: "t1" }, api });
  await screen.findByText("Hello");
  return view;
}

const emitted = (event) =>
  fakeSocket.emit.mock.calls.filter(([name]) => name === event).map(([, payload]) => payload);
const receive = (event, payload) => act(async () => fakeSocket.receive(event, payload));

async function send(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  fireEvent.press(screen.getByLabelText("Send"));
  await waitFor(() => expect(emitted("message:send")).toHaveLength(1));
  return emitted("message:send")[0].id;
}

beforeEach(() => {
  fakeSocket.emit.mockClear();
  fakeSocket.connect();
  focusManager.setFocused(true);
});

it("shows a message as sending, sent and read, in one bubble", async () => {
  await open();
  const id = await send("Hi");
  expect(screen.getByText("Sending…")).toBeOnTheScreen();
  await receive("message:ack", { id, message: testMessage(2, "Hi", { id, senderId: "me" }) });
  await screen.findByText("Sent");
  await receive("message:read", { threadId: "t1", messageId: id, readerId: "vera", seq: 2 });
  expect(screen.getByText("Read")).toBeOnTheScreen();
  expect(screen.getAllByText("Hi")).toHaveLength(1);
});

it("gives the reason for a refused message, and discards it", async () => {
  await open();
  await receive("message:ack", {
    id: await send("Hi"),
    error: { status: 403, message: "Closed." },
  });
  expect(screen.getByText("Closed.")).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("You: Hi"));
  fireEvent.press(screen.getByText("Discard"));
  expect(screen.queryByText("Hi")).toBeNull();
});

it("marks a message read only once it is on screen in a foreground app", async () => {
  await open({ readSeq: 0, unreadCount: 1 });
  expect(screen.getByText("Unread")).toBeOnTheScreen();
  await act(async () => focusManager.setFocused(false));
  const { data, viewabilityConfigCallbackPairs } = screen.UNSAFE_getByType(FlatList).props;
  act(() =>
    viewabilityConfigCallbackPairs[0].onViewableItemsChanged({
      viewableItems: [{ item: data[0] }],
    }),
  );
  expect(emitted("message:read")).toEqual([]);

  await act(async () => focusManager.setFocused(true));
  expect(emitted("message:read")).toContainEqual({ threadId: "t1", messageId: "m1" });
});

it("copies a message", async () => {
  await open();
  fireEvent(screen.getByLabelText("Vera Vendor: Hello"), "longPress");
  fireEvent.press(screen.getByText("Copy"));
  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("Hello");
});

it("pins the next booking with its proposal, and opens it", async () => {
  const proposal = { startAt: "2027-06-04T17:00:00Z", by: "vendor" };
  const { currentRoute } = await open({ bookings: [testBooking({ proposal })] });
  fireEvent.press(await screen.findByText("They asked to move it to Fri, Jun 4 at 10:00 AM"));
  expect(currentRoute()).toEqual({ name: "BookingDetail", params: { bookingId: "b1" } });
});

it("offers Book to a surfer with no booking", async () => {
  const { currentRoute } = await open();
  fireEvent.press(await screen.findByLabelText("Book"));
  expect(currentRoute()).toEqual({ name: "Book", params: { vendorId: "vera" } });
});

it("says why a thread is closed, in place of the input", async () => {
  await open({ closed: "vendorHidden" });
  expect(screen.getByText(/closed while the vendor's profile is hidden/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
});

it.each([
  ["thread", "t1", () => press("Chat options")],
  ["message", "m1", () => fireEvent(screen.getByLabelText("Vera Vendor: Hello"), "longPress")],
])("reports a %s, with the reason", async (kind, refId, showOptions) => {
  await open();
  await showOptions();
  await press(/^Report/);
  fireEvent.changeText(screen.getByLabelText("What's wrong?"), "Asked to be paid in cash");
  await press("Send report");
  await screen.findByText("Report sent. Thank you.");
  expect(fakeApi.callsTo("POST /reports")).toMatchObject([
    { body: { kind, refId, reason: "Asked to be paid in cash" } },
  ]);
});

it("opens a picture among the thread's others, in the order sent", async () => {
  await open({
    later: [
      testMessage(4, "The car park", { image: testMedia("park") }),
      testMessage(3, "", { image: testMedia("gone"), erased: true }),
      testMessage(2, "", { image: testMedia("tower") }),
    ],
  });
  await press("Vera Vendor: Photo. The car park");
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Photo 2 of 2: The car park")).toBeOnTheScreen();
  expect(screen.getByLabelText("Save or share at full size")).toBeOnTheScreen();
  await press("Close");
  expect(screen.queryByText("2 of 2")).toBeNull();
});

it("opened by a link, reaches back to the first unread message", async () => {
  const all = Array.from({ length: 140 }, (_, index) =>
    testMessage(140 - index, `Wave ${140 - index}`),
  );
  const api = {
    "GET /threads/:id": testThread({ readSeq: 20, unreadCount: 120, lastMessage: all[0] }),
    "GET /threads/:id/messages": ({ query: { before = 141, limit } }) =>
      page(all.filter(({ seq }) => seq < Number(before)).slice(0, Number(limit))),
  };
  renderScreen(LiveThread, { params: { threadId: "t1" }, api });
  await screen.findByText("Unread");
  const { data } = screen.UNSAFE_getByType(FlatList).props;
  expect(data.find((row) => row.firstUnread).body).toBe("Wave 21");
});

it("marks where the unread begin after a saved history, whatever the phone's clock says", async () => {
  queryClient.setQueryData(historyQuery("t1").queryKey, [testMessage(1, "Hello")]);
  await open({ later: [testMessage(2, "Still on?", { sentAt: iso(TEST_NOW + HOUR) })] });
  expect(await screen.findByText("Unread")).toBeOnTheScreen();
});

it("does not call a message unread that arrives in front of the reader", async () => {
  await open();
  await receive("message:new", testMessage(2, "Still on?"));
  await screen.findByText("Still on?");
  expect(screen.queryByText("Unread")).toBeNull();
});

it("offers the way back from someone else's chat", async () => {
  const { currentRoute } = renderScreen(LiveThread, { params: { threadId: "t9" } });
  await screen.findByText("Chat not found");
  await press("Go back");
  expect(currentRoute().name).toBe("Tabs");
});
