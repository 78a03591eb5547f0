import { act, fireEvent, screen } from "@testing-library/react-native";
import { confirm, promptReason } from "@/stores/dialog";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";

const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

beforeEach(() => void renderScreen(() => null));

test.each([
  ["Remove", true],
  ["Cancel", false],
])("confirm answers %s with %s", async (button, expected) => {
  let answer: Promise<boolean> | undefined;
  act(() => void (answer = confirm({ title: "Remove it?", confirmLabel: "Remove" })));
  press(button);
  expect(await answer).toBe(expected);
  expect(screen.queryByText("Remove it?")).toBeNull();
});

test("a reason is required, and survives a refusal", async () => {
  const action = jest.fn().mockRejectedValueOnce(new ApiError(409, "conflict", "Too late."));
  let answer: Promise<string | null> | undefined;
  act(() => {
    answer = promptReason({ title: "Why?", label: "Reason", confirmLabel: "Send", action });
  });

  press("Send");
  expect(screen.getByText("Write a few words.")).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText("Reason"), " No waves ");
  press("Send");
  expect(await screen.findByText("Too late.")).toBeOnTheScreen();

  await act(async () => press("Send"));
  expect(await answer).toBe("No waves");
});
