import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { confirm, promptReason } from "@/stores/dialog";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";

beforeEach(() => void renderScreen(() => null));

test.each([
  ["Remove", true],
  ["Cancel", false],
])("confirm answers %s with %s", async (button, expected) => {
  let answer: Promise<boolean> | undefined;
  act(() => void (answer = confirm({ title: "Remove it?", confirmLabel: "Remove" })));
  await press(button);
  expect(await answer).toBe(expected);
  expect(screen.queryByText("Remove it?")).toBeNull();
});

test("a reason is required, and survives a refusal", async () => {
  const action = jest.fn().mockRejectedValueOnce(new ApiError(409, "conflict", "Too late."));
  let answer: Promise<string | null> | undefined;
  act(() => {
    answer = promptReason({ title: "Why?", label: "Reason", confirmLabel: "Send", action });
  });

  await press("Send");
  expect(screen.getByText("Write a few words.")).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText("Reason"), " No waves ");
  await press("Send");
  expect(await screen.findByText("Too late.")).toBeOnTheScreen();

  await press("Send");
  await waitFor(() => expect(screen.queryByText("Why?")).toBeNull());
  expect(await answer).toBe("No waves");
});
