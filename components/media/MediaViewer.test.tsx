import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { useState } from "react";
import { Modal } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Button } from "@/components/ui";
import { fakeMedia, testMedia } from "@/testing/fakeMedia";
import { renderScreen } from "@/testing/render";
import { MediaGrid } from "./MediaGrid";
import { MediaViewer } from "./MediaViewer";

const everything = [
  { ...testMedia("dawn"), caption: "Dawn at Black's" },
  testMedia("cutback", "video"),
  testMedia("sunset"),
];
const report = jest.fn();

function Gallery() {
  const [items, setItems] = useState(everything);
  const [openAt, setOpenAt] = useState<number | null>(null);
  return (
    <>
      <Button label="Withdraw the first" onPress={() => setItems(everything.slice(1))} />
      <MediaGrid items={items} onOpen={setOpenAt} />
      <MediaViewer
        savable
        items={items}
        openAt={openAt}
        onClose={() => setOpenAt(null)}
        action={{ icon: "flag", label: "Report", onPress: report }}
      />
    </>
  );
}

const button = (name: string | RegExp) => screen.getByRole("button", { name });
const press = (name: string | RegExp) => fireEvent.press(button(name));
const drag = (translationX: number, translationY: number) =>
  act(async () => {
    const event = { translationX, translationY, velocityX: 0, velocityY: 0 };
    fireGestureHandler(
      getByGestureTestId("viewer-drag"),
      [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({ ...event, state })),
    );
  });

beforeEach(() => {
  // Holds the clip's position poll still. Gestures report through microtasks, which must run.
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "setImmediate", "nextTick"] });
  renderScreen(Gallery);
});

test("a tile opens the viewer at that item, with its caption", () => {
  expect(screen.getByText("1:05")).toBeOnTheScreen();
  press("Photo 1 of 3: Dawn at Black's");
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  expect(screen.getByText("Dawn at Black's")).toBeOnTheScreen();
  press("Close");
  expect(screen.queryByText("1 of 3")).toBeNull();
});

test("a swipe turns the page, a nudge doesn't, and a pull down closes", async () => {
  press(/^Photo 1/);
  await drag(300, 0);
  await drag(-30, 0);
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  await drag(-300, 0);
  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  await drag(0, 300);
  expect(screen.queryByText("2 of 3")).toBeNull();
});

test("a screen reader turns the page from the counter", () => {
  press(/^Photo 3/);
  fireEvent(screen.getByText("3 of 3"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
});

test("a clip starts by itself, slows down, seeks and pauses", () => {
  press(/^Video 2/);
  expect(fakeMedia.player.source).toMatch(/^http.*\/media\/cutback\/display$/);
  expect(button("Pause")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("radio", { name: "Quarter speed" }));
  expect(fakeMedia.player.playbackRate).toBe(0.25);

  const bar = screen.getByLabelText("Position");
  fireEvent(bar, "layout", { nativeEvent: { layout: { width: 200 } } });
  fireEvent(bar, "responderGrant", { nativeEvent: { locationX: 40 } });
  expect(fakeMedia.player.currentTime).toBe(13);

  press("Pause");
  expect(button("Play")).toBeOnTheScreen();
});

test("a clip that won't play says so, and can be tried again", async () => {
  press(/^Video 2/);
  act(() => fakeMedia.player.emit("statusChange", { status: "error" }));
  expect(screen.getByText(/won’t play right now/)).toBeOnTheScreen();
  press("Try again");
  expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("saving hands the full-size file to the share sheet, and a failure shows", async () => {
  fakeMedia.download.mockRejectedValueOnce(new Error("offline"));
  press(/^Photo 3/);
  press("Save or share at full size");
  expect(await screen.findByText("Couldn’t save")).toBeOnTheScreen();

  press("Save or share at full size");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith("file:///cache/lineup-sunset.jpg", expect.anything()),
  );
  expect(fakeMedia.download.mock.lastCall[0]).toMatch(/\/media\/sunset\/full$/);
});

test("the extra action gets the item on show, once the viewer has closed", () => {
  press(/^Photo 3/);
  press("Report");
  // iOS reports when a modal has gone.
  act(() => screen.UNSAFE_queryAllByType(Modal).forEach((modal) => modal.props.onDismiss?.()));
  expect(report.mock.calls).toEqual([[everything[2]]]);
  expect(screen.queryByText("3 of 3")).toBeNull();
});

test.each([
  ["closes when what is on show is withdrawn", /^Photo 1/, []],
  ["keeps what is on show when something else is withdrawn", /^Photo 3/, ["2 of 2"]],
])("the viewer %s", (_, opened, counters) => {
  press(opened);
  fireEvent.press(screen.getByText("Withdraw the first", { includeHiddenElements: true }));
  expect(screen.queryAllByText(/^\d of \d$/).map(({ children }) => children.join(""))).toEqual(
    counters,
  );
});
