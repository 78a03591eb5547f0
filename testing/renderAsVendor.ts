import type { ComponentType } from "react";
import type { OwnProfile } from "@/domain/wire/vendors";
import type { Call } from "./fakeApi";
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
