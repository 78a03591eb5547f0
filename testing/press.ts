import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for a control, and presses it. */
export async function press(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
