import { holdFor } from "@/server/testing/market";
import { isoAt } from "@/server/testing/time";

const surfers = ["surfer", "otherSurfer"];
const vendors = ["vendor", "otherVendor"];
const pair = ["surfer", "vendor"];
const members = [...surfers, ...vendors];
const signedIn = [...members, "admin", "noRole"];
const anyone = [...signedIn, "signedOut", "badToken"];

/**
 * For every route, a sound request on the world's real resources, and who may make it. This is
 * written apart from the routes' own `access`, so that a mistake in either one shows. Each request
 * is one that the first person named can make, in this order.
 */
export function examplesFor(world) {
  const { vendor, otherVendor } = world.people;
  const { requested, confirmed, completed, thread, item, applicant, spareBeach } = world;
  const on = ({ id }, body = undefined) => ({ params: { id }, body });
  const why = { reason: "Because" };
  const week = { from: "2027-03-08", to: "2027-03-14" };
  const newStart = { startAt: isoAt("2027-03-11 09:00") };
  const dayOff = { params: { date: "2027-04-01" } };
  const beach = { name: "Big Rock", area: "La Jolla", lat: 32.82, lng: -117.28 };
  const email = "someone@example.com";

  // prettier-ignore
  const table = {
    "GET /health": [anyone],
    "GET /ready": [anyone],
    "GET /openapi.json": [anyone],
    "GET /legal/terms": [anyone],
    "GET /legal/privacy": [anyone],
    "POST /auth/request": [anyone, { body: { email } }],
    "POST /auth/verify": [anyone, { body: { email, code: "000000" } }],
    "GET /me": [signedIn],
    "PATCH /me": [["surfer"], { body: { avatarMediaId: world.surferUpload.mediaId, notify: { email: true }, pushTokens: ["a"] } }],
    "GET /notifications": [signedIn],
    "POST /notifications/read": [signedIn, { body: { ids: [thread.id] } }],
    "POST /media": [signedIn, { upload: true }],
    "GET /media/:id/:file": [anyone, { params: { id: item.mediaId, file: "thumb.jpg" } }],

    "GET /beaches": [signedIn],
    "GET /beaches/:id/conditions": [signedIn, { ...on(spareBeach), query: { date: week.from } }],
    "GET /vendors": [signedIn],
    "GET /vendors/:id": [["admin"], on(applicant)],
    "GET /vendors/:id/reviews": [["admin"], on(applicant)],
    "GET /vendors/:id/slots": [["admin"], { ...on(applicant), query: { ...week, beachId: vendor.beachId, durationMin: 60 } }],

    "POST /threads": [pair, { body: { bookingId: confirmed.id } }],
    "GET /threads": [members],
    "GET /threads/:id": [pair, on(thread)],
    "GET /threads/:id/messages": [pair, on(thread)],
    "POST /reports": [pair, { body: { kind: "thread", refId: thread.id, ...why } }],

    "GET /payments/methods": [surfers],
    "POST /payments/methods": [surfers],
    "GET /payments/return/:userId": [anyone, { params: { userId: vendor.id } }],
    "POST /bookings/:id/pay": [["surfer"], on(world.hold, { cardToken: "demo-card" })],
    // Someone else's hold is answered as one that has already gone, and is left alone.
    "DELETE /bookings/:id/hold": [surfers, on(world.hold)],
    "POST /bookings": [surfers, { body: holdFor(otherVendor, "2027-03-12 09:00") }],
    "GET /bookings": [members],
    "GET /bookings/:id": [[...pair, "admin"], on(confirmed)],
    "GET /bookings/:id/calendar.ics": [pair, on(confirmed)],
    "GET /bookings/:id/slots": [pair, { ...on(confirmed), query: week }],
    "POST /bookings/:id/accept": [["vendor"], on(requested)],
    "POST /bookings/:id/accept-series": [["vendor"], on(requested)],
    "POST /bookings/:id/decline": [["vendor"], on(requested, why)],
    "POST /bookings/:id/start": [["vendor"], on(confirmed)],
    "POST /bookings/:id/complete": [["vendor"], on(confirmed)],
    "POST /bookings/:id/reschedule": [pair, on(confirmed, newStart)],
    "POST /bookings/:id/reschedule/accept": [pair, on(confirmed, newStart)],
    "POST /bookings/:id/reschedule/decline": [pair, on(confirmed)],
    "POST /bookings/:id/reschedule/withdraw": [pair, on(confirmed)],
    "POST /bookings/:id/cancel": [pair, on(requested, why)],
    "DELETE /bookings/:id/media/:itemId": [["vendor"], { params: { id: completed.id, itemId: item.id } }],
    "POST /bookings/:id/media": [["vendor"], on(completed, { mediaId: world.vendorUpload.mediaId })],
    "POST /bookings/:id/review": [["surfer"], on(completed, { stars: 4 })],
    "POST /bookings/:id/dispute": [["surfer"], on(completed, why)],
    "DELETE /reviews/:id/comment": [["surfer"], on(world.review)],

    "GET /vendors/me": [vendors],
    "GET /vendors/me/earnings": [vendors],
    "PATCH /vendors/me": [vendors, { body: { beachIds: [vendor.beachId], meetingPoints: { [vendor.beachId]: "Tower 32" } } }],
    "POST /vendors/me/apply": [vendors],
    "POST /vendors/me/payouts": [vendors],
    "PUT /vendors/me/availability": [vendors, { body: { rules: [{ weekday: 1, startMin: 360, endMin: 720 }] } }],
    "PUT /vendors/me/blackouts/:date": [vendors, dayOff],
    "DELETE /vendors/me/blackouts/:date": [vendors, dayOff],
    "POST /vendors/me/portfolio": [["vendor"], { body: { mediaId: world.vendorUpload.mediaId } }],
    "PATCH /vendors/me/portfolio/:id": [["vendor"], on(item, { caption: "Dawn" })],
    "DELETE /vendors/me/portfolio/:id": [["vendor"], on(item)],

    "GET /blocks": [members],
    "PUT /blocks/:userId": [members, { params: { userId: applicant.id } }],
    "DELETE /blocks/:userId": [members, { params: { userId: applicant.id } }],

    "GET /admin/queues": [["admin"]],
    "GET /admin/vendors": [["admin"]],
    "POST /admin/vendors/:id/reject": [["admin"], on(applicant, why)],
    "POST /admin/vendors/:id/accept": [["admin"], on(applicant)],
    "POST /admin/vendors/:id/suspend": [["admin"], on(applicant)],
    "POST /admin/vendors/:id/reinstate": [["admin"], on(applicant)],
    "GET /admin/disputes": [["admin"]],
    "GET /admin/bookings": [["admin"]],
    "POST /admin/bookings/:id/refund": [["admin"], on(completed)],
    "POST /admin/bookings/:id/dismiss": [["admin"], on(completed)],
    "POST /admin/bookings/:id/cancel": [["admin"], on(requested)],
    "GET /admin/reports": [["admin"]],
    "POST /admin/reports/:id/dismiss": [["admin"], on(world.report)],
    "POST /admin/reports/:id/remove": [["admin"], on(world.report)],
    "GET /admin/beaches": [["admin"]],
    "POST /admin/beaches": [["admin"], { body: beach }],
    "PATCH /admin/beaches/:id": [["admin"], on(spareBeach, { area: "Village" })],
    "POST /admin/beaches/:id/retire": [["admin"], on(spareBeach)],
    "POST /admin/beaches/:id/restore": [["admin"], on(spareBeach)],
    "GET /admin/payments": [["admin"]],
    "POST /admin/payments/:bookingId/retry": [["admin"], { params: { bookingId: confirmed.id }, body: { kind: "capture" } }],
    "GET /admin/actions": [["admin"]],

    // The tests call from this machine, which is all that /demo asks.
    "POST /demo/clock": [anyone, { body: { now: isoAt("2027-03-03 12:00") } }],
    "GET /demo/payments": [anyone],
    "GET /payments/stand-in/cards/:id": [anyone, on({ id: world.cardPageId })],
    "POST /payments/stand-in/cards/:id": [anyone, on({ id: world.cardPageId })],
    "GET /payments/stand-in/payouts/:id": [anyone, on({ id: world.payoutPageId })],
    "POST /payments/stand-in/payouts/:id": [anyone, on({ id: world.payoutPageId })],

    "DELETE /me": [signedIn],
    "POST /auth/logout": [signedIn],
  };
  return Object.entries(table).map(([route, [allowed, request = {}]]) => ({
    route,
    allowed,
    ...request,
  }));
}
