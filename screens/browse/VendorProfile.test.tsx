import { act, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import type { Review, VendorProfile as Profile } from "@/domain/wire/vendors";
import { queryClient } from "@/services/queryClient";
import { bodiesSentTo, fakeApi, page, type Replies } from "@/testing/fakeApi";
import { renderScreen } from "@/testing/render";
import { press, type } from "@/testing/press";
import { testProfile } from "@/testing/vendorProfiles";
import { ApiError } from "@/utils/errors";
import { VendorProfile } from "./VendorProfile";

const open = (changes: Partial<Profile> = {}, api: Replies = {}) =>
  renderScreen(VendorProfile, {
    params: { vendorId: "vera" },
    api: { "GET /vendors/:id": testProfile(changes), ...api },
  });

const cacheCard = () =>
  queryClient.setQueryData(["vendors", "grid", {}], { pages: [page([testProfile()])] });

const review = (id: string, changes: Partial<Review> = {}): Review => ({
  id,
  stars: 5,
  comment: `Comment ${id}`,
  authorName: "Ana",
  authorAvatarUrl: null,
  mine: false,
  createdAt: "2027-05-20T18:00:00.000Z",
  ...changes,
});

test("the grid's card is drawn before the profile arrives", () => {
  cacheCard();
  open({}, { "GET /vendors/:id": () => new Promise(() => undefined) });
  expect(screen.getByRole("heading", { name: "Vera Vendor" })).toBeOnTheScreen();
  expect(screen.getByText(/\$80\/h.*\$88 with fee/)).toBeOnTheScreen();
});

test("the next opening books that start at that beach", async () => {
  const { currentRoute } = open();
  await press("Next opening: Tomorrow at 6:00 AM at La Jolla Shores");
  expect(currentRoute()).toEqual({
    name: "Book",
    params: { vendorId: "vera", beachId: "shores", startAt: "2027-06-02T13:00:00.000Z" },
  });
});

test("a saved profile's opening is not offered, since it may have been taken", async () => {
  queryClient.setQueryData(["vendors", "profile", "vera"], testProfile());
  open({}, { "GET /vendors/:id": () => new Promise(() => undefined) });
  await screen.findByRole("button", { name: "Photo 1 of 3" });
  expect(screen.queryByText(/Tomorrow/)).toBeNull();
  expect(screen.getByRole("button", { name: "Book" })).toBeEnabled();
});

test("the count of beaches opens their list", async () => {
  open();
  await screen.findByRole("button", { name: "Photo 1 of 3" });
  await press("beach");
  expect(screen.getByRole("tab", { name: "About" })).toBeSelected();
});

test("About lists what's included, the weekly hours and the notice", async () => {
  open({ noticeMin: 1440 });
  await press("About", "tab");
  expect(await screen.findByText("Wetsuit")).toBeOnTheScreen();
  expect(screen.getByText("Sunrise to 12 PM")).toBeOnTheScreen();
  expect(screen.getAllByText("Off")).toHaveLength(6);
  expect(screen.getByText("Book at least 1 day ahead.")).toBeOnTheScreen();
});

test("Book is disabled, with the reason, while the vendor is hidden", async () => {
  open({ visible: false, unbookable: { code: "hidden", message: "Not taking bookings." } });
  expect(await screen.findByText("Not taking bookings.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Message" })).toBeEnabled();
});

test("offline, the profile stays and booking is disabled", async () => {
  open();
  await screen.findByRole("button", { name: "Photo 1 of 3" });
  act(() => fakeApi.setOnline(false));
  expect(await screen.findByText("Reconnect to book.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
  expect(screen.queryByRole("button", { name: /^Next opening/ })).toBeNull();
});

test("a vendor who has gone is not drawn from a stale card", async () => {
  cacheCard();
  const gone = () => Promise.reject(new ApiError(404, "not_found", "Gone."));
  open({}, { "GET /vendors/:id": gone });
  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
});

test("Share offers the profile's link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  open();
  await press("Share profile");
  expect(JSON.stringify(share.mock.calls[0])).toMatch(/http:[^"]+\/vendor\/vera/);
});

test("reviews are paged; another's can be reported, and one's own erased", async () => {
  const starCounts = [0, 0, 0, 1, 1];
  open(
    {},
    {
      "GET /vendors/:id/reviews": ({ query }) => ({
        starCounts,
        ...(query.cursor ? page([review("b", { mine: true })]) : page([review("a")], "next")),
      }),
      "DELETE /reviews/:id/comment": { ok: true },
    },
  );
  await press("Reviews", "tab");
  expect(await screen.findByLabelText("4 stars: 1 review")).toBeOnTheScreen();
  await press("Show more reviews");
  await press("Erase your text");
  await press("Erase");
  await waitFor(() => expect(screen.queryByText("Erase what you wrote?")).toBeNull());
  expect(fakeApi.callsTo("DELETE /reviews/:id/comment")[0]?.params).toEqual({ id: "b" });

  await press("Report the review by Ana");
  await type("What's wrong?", "Spam");
  await press("Send report");
  await waitFor(() =>
    expect(bodiesSentTo("POST /reports")).toEqual([{ kind: "review", refId: "a", reason: "Spam" }]),
  );
});
