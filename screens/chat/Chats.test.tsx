import { act, fireEvent, screen } from "@testing-library/react-native";
import { useLiveChat } from "@/hooks/chat";
import { testMessage, testThread } from "@/testing/chats";
import { fakeApi, page } from "@/testing/fakeApi";
import { fakeSocket } from "@/testing/fakeSocket";
import { renderScreen } from "@/testing/render";
import { Chats } from "./Chats";

function LiveChats() {
  useLiveChat();
  return <Chats />;
}
const listOf = (...threads) => ({ "GET /threads": { ...page(threads), unreadCount: 0 } });
const jose = testThread({ id: "t2", peer: { id: "jose", displayName: "José", avatarUrl: null } });

it("shows a new message and its count live, and opens the thread", async () => {
  const { currentRoute } = renderScreen(LiveChats, { api: listOf(testThread()) });
  await screen.findByLabelText("Vera Vendor, Hello, 8:59 AM");
  const lastMessage = testMessage(2, "On my way");
  fakeApi.reply(listOf(testThread({ lastMessage, unreadCount: 1 })));
  act(() => fakeSocket.receive("message:new", lastMessage));

  fireEvent.press(await screen.findByLabelText(/1 unread message, On my way/));
  expect(currentRoute()).toEqual({ name: "ChatThread", params: { threadId: "t1" } });
});

it("searches by name while offline", async () => {
  renderScreen(LiveChats, { api: listOf(testThread(), jose) });
  const search = await screen.findByLabelText("Search chats");
  act(() => fakeApi.setOnline(false));
  fireEvent.changeText(search, "jose");
  expect(screen.getByText("José")).toBeOnTheScreen();
  expect(screen.queryByText("Vera Vendor")).toBeNull();
});

it("leaves out a thread in which nothing was written", async () => {
  renderScreen(LiveChats, { api: listOf(testThread({ lastMessage: null })) });
  expect(await screen.findByText("No chats yet")).toBeOnTheScreen();
});
