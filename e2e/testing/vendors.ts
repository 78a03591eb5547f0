import sharp from "sharp";
import { beachNamed, everyDay } from "@/server/testing/market";

const SEA_COLOURS = ["#1f6f8b", "#e0a458", "#3d5a80"];

/** A plain JPEG, as bytes. */
export const picture = (background = SEA_COLOURS[0]) =>
  sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();

export async function uploadPicture(user, colour = undefined) {
  const form = new FormData();
  form.set("file", new Blob([await picture(colour)], { type: "image/jpeg" }), "wave.jpg");
  return user.post("/media", form);
}

/** Takes a signed-in vendor through all of onboarding but the payouts, by the public API. */
async function fillProfile(vendor, { rules = everyDay(), ...profile } = {}) {
  const { beachIds = [(await beachNamed(vendor)).id] } = profile;
  await vendor.patch("/vendors/me", {
    type: "instructor",
    bio: "Twenty years in the water, and patient with first-timers.",
    hourlyRateCents: 8000,
    beachIds,
    ...profile,
  });
  await vendor.put("/vendors/me/availability", { rules });
  for (const colour of SEA_COLOURS) {
    const { mediaId } = await uploadPicture(vendor, colour);
    await vendor.post("/vendors/me/portfolio", { mediaId });
  }
  return { ...vendor, beachId: beachIds[0] };
}

/** A visible $80 instructor at La Jolla Shores, open all day, with three real pictures. */
export async function visibleVendor(
  demo,
  { displayName = "Vera Vendor", accepted = true, ...profile } = {},
) {
  const person = await demo.signIn(undefined, { role: "vendor", displayName });
  const vendor = await fillProfile(person, profile);
  await demo.anonymous.post((await vendor.post("/vendors/me/payouts")).url);
  await demo.anonymous.get(`/payments/return/${vendor.id}`);
  if (accepted) await (await demo.admin()).post(`/admin/vendors/${vendor.id}/accept`);
  return vendor;
}
