import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ComponentType } from "react";
import type { OwnProfile } from "@/domain/wire/vendors";
import { fakeApi, type Call } from "./fakeApi";
import { renderScreen } from "./render";
import { testOwnProfile } from "./vendorProfiles";

/** Draws a screen for a vendor whose fake server keeps what is saved to their profile. */
export function renderAsVendor<Props>(
  Subject: ComponentType<Props>,
  changes: Partial<OwnProfile> = {},
  params?: object,
) {
  let profile = testOwnProfile(changes);
  const change = (more: Partial<OwnProfile>) => (profile = { ...profile, ...more });
  const keep = ({ body }: Call) => change(body);
  const view = renderScreen(Subject, {
    params,
    user: { role: "vendor" },
    api: {
      "GET /vendors/me": () => profile,
      "PATCH /vendors/me": keep,
      "PUT /vendors/me/availability": keep,
    },
  });
  return { ...view, change };
}

export async function press(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  // A handler's own promise is dropped: it may be waiting on a dialog that the test answers next.
  await act(async () => void fireEvent.press(control));
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const bodiesSentTo = (route: Parameters<typeof fakeApi.callsTo>[0]) =>
  fakeApi.callsTo(route).map((call) => call.body);
