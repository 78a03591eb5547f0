import { expect, test } from "vitest";
import { book, bookConfirmed, newVendor } from "@/server/testing/market";
import { sharedTestServer } from "@/server/testing/server";
import { isoAt } from "@/server/testing/time";

const server = sharedTestServer();

test("a list narrows to a status or a person, and its rows agree with the single booking", async () => {
  const [surfer, other, vendor] = [
    await server.newSurfer(),
    await server.newSurfer(),
    await newVendor(server),
  ];
  const confirmed = await bookConfirmed(surfer, vendor, "2027-03-10 09:00");
  const requested = await book(other, vendor, "2027-03-11 09:00");
  const listed = async (query) => (await vendor.get(`/bookings?${query}`)).items;
  expect(await listed("status=requested")).toMatchObject([{ id: requested.id }]);
  expect(await listed("status=cancelled")).toEqual([]);
  const [row, ...rest] = await listed(`peerId=${surfer.id}`);
  expect(rest).toEqual([]);
  expect(row).toMatchObject({ surfer: { id: surfer.id }, vendor: { id: vendor.id } });
  expect(confirmed).toMatchObject(row);
});

test("segments page in order: Active soonest first, History latest first, Past without the cancelled", async () => {
  const [surfer, vendor] = [await server.newSurfer(), await newVendor(server)];
  const days = ["02", "03", "04", "05", "06"].map((day) => `2027-03-${day} 09:00`);
  let last;
  for (const day of days) last = await bookConfirmed(surfer, vendor, day);
  await surfer.post(`/bookings/${last.id}/cancel`);
  await server.setClock("2027-03-04 08:00");
  async function startsIn(segment) {
    const first = await surfer.get(`/bookings?segment=${segment}&limit=2`);
    const rest =
      first.nextCursor &&
      (await surfer.get(`/bookings?segment=${segment}&cursor=${first.nextCursor}`));
    return [...first.items, ...(rest?.items ?? [])].map(({ startAt }) =>
      days.map(isoAt).indexOf(startAt),
    );
  }
  expect([await startsIn("active"), await startsIn("past"), await startsIn("history")]).toEqual([
    [2, 3],
    [1, 0],
    [4, 1, 0],
  ]);
  expect((await surfer.request("GET", "/bookings?cursor=nonsense")).status).toBe(400);
});
