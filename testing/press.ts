import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for a control, and presses it. */
export async function press(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  // A handler's own promise is dropped: it may be waiting on a dialog that the test answers next.
  await act(async () => void fireEvent.press(control));
}

/** Presses a dialog's button that has the same name as the one that opened it. */
export async function pressInDialog(name: string) {
  const controls = await screen.findAllByRole("button", { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** Waits for a field, and replaces its text. */
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
