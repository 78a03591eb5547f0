import { visibleVendor } from "@/e2e/testing/vendors";
import { completedSession, say } from "@/server/admin/testing/scenes";
import { upload } from "@/server/media/testing/upload";
import { book, bookConfirmed, holdFor, newVendor } from "@/server/testing/market";

export const PRIVATE_WORDS = "Between the two of us";

const lastSegment = (url) => url.split("/").at(-1);

/** One of everything, owned by `surfer` and `vendor`, and people who have no part in any of it. */
export async function buildWorld(server) {
  const [surfer, otherSurfer] = [await server.newSurfer(), await server.newSurfer()];
  const vendor = await visibleVendor(server, { type: "photographer" });
  const otherVendor = await newVendor(server);
  const admin = await server.admin();
  const note = { note: PRIVATE_WORDS };

  const completed = await completedSession(server, surfer, vendor, "2027-03-03", note);
  const { review } = await surfer.post(`/bookings/${completed.id}/review`, { stars: 5 });
  const thread = await surfer.post("/threads", { vendorId: vendor.id });
  await say(server, surfer, thread, PRIVATE_WORDS);
  const report = { kind: "profile", refId: otherVendor.id, reason: PRIVATE_WORDS };
  const beach = { name: "Hospitals", area: "La Jolla", lat: 32.84, lng: -117.28 };

  // The clock has moved, so the next use of these sign-ins renews them. Let that happen here.
  await Promise.all([otherSurfer.get("/me"), otherVendor.get("/me")]);

  return {
    people: {
      signedOut: server.anonymous,
      badToken: server.as("not-a-token"),
      noRole: await server.signIn(),
      surfer,
      vendor,
      otherSurfer,
      otherVendor,
      admin,
    },
    completed,
    requested: await book(surfer, vendor, "2027-03-08 09:00", note),
    confirmed: await bookConfirmed(surfer, vendor, "2027-03-09 09:00", note),
    hold: await surfer.post("/bookings", holdFor(vendor, "2027-03-10 09:00")),
    review,
    thread,
    item: (await vendor.get("/vendors/me")).portfolio[0],
    surferUpload: await upload(surfer),
    vendorUpload: await upload(vendor),
    applicant: await newVendor(server, { approval: "pending" }),
    report: await surfer.post("/reports", report),
    spareBeach: await admin.post("/admin/beaches", beach),
    cardPageId: lastSegment((await surfer.post("/payments/methods")).url),
    payoutPageId: lastSegment((await vendor.post("/vendors/me/payouts")).url),
  };
}

/** Each route of /openapi.json, keyed as `"GET /vendors/:id"`. */
export async function describedRoutes(server) {
  const { paths } = await server.anonymous.get("/openapi.json");
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`,
        operation,
      ]),
    ),
  );
}

/** Fills in a route's path. Values go in as they are, so that a test can send bad escapes. */
export function addressOf(route, { params = {}, query = {} }) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  return { method, path: pairs.length > 0 ? `${path}?${pairs.join("&")}` : path };
}
