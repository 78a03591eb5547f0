import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for a control, and presses it. */
export async function press(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Presses a dialog's button that has the same name as the one that opened it. */
export async function pressInDialog(name: string) {
  const controls = await screen.findAllByRole("button", { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}
