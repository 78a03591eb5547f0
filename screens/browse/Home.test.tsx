import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DAY } from "@/domain/time";
import { refetchTopics } from "@/services/queryClient";
import { setFilters, useFilters } from "@/stores/filters";
import { shores, swamis, vendorCard } from "@/testing/browse";
import { fakeApi, page, type Replies, TEST_NOW } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { Home } from "./Home";

const maya = vendorCard();
const leo = vendorCard({
  id: "leo",
  displayName: "Leo Park",
  type: "coach",
  hourlyRateCents: 7999,
  ratingCount: 0,
  instantBook: true,
  isSample: true,
});

const renderHome = (api: Replies = {}) =>
  renderScreen(Home, {
    api: { "GET /vendors": page([maya, leo]), "GET /beaches": page([swamis, shores]), ...api },
  });

const asksFor = (query: object) =>
  waitFor(() => expect(fakeApi.callsTo("GET /vendors").at(-1)?.query).toEqual(query));

test("cards show the rate with its fee and the rating, and open the profile", async () => {
  const { currentRoute } = renderHome();
  expect(await screen.findByText("Maya Torres")).toBeOnTheScreen();
  for (const text of [
    "$80/h",
    "$88 with fee",
    "4.8 (12)",
    "$79.99/h",
    "$87.99 with fee",
    "New",
    "Instant book",
    "Sample",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press(/^Leo Park/);
  expect(currentRoute()).toEqual({ name: "VendorProfile", params: { vendorId: "leo" } });
});

test("a level preselects types, which can then be changed", async () => {
  renderHome();
  await press("Beginner", "radio");
  await asksFor({ type: "instructor" });
  await press("Advanced", "radio");
  await asksFor({ type: "photographer,videographer,coach" });
  await press("Video", "checkbox");
  await asksFor({ type: "photographer,coach" });
  expect(screen.getByRole("radio", { name: "Advanced" })).not.toBeChecked();
});

test("a name search looks past the types that a level suggested", async () => {
  renderHome();
  await press("Beginner", "radio");
  fireEvent.changeText(screen.getByLabelText("Search by name"), " 100% & Leo ");
  await asksFor({ q: "100% & Leo" });
});

test("the beach and date filters combine, and the empty state clears them", async () => {
  renderHome({ "GET /vendors": ({ query }) => page(query.date ? [] : [maya]) });
  await press("Beach: Any beach");
  await press(/La Jolla Shores/);
  await press("Date: Any date");
  await press("Saturday, June 5", "radio");
  await asksFor({ beachId: "shores", date: "2027-06-05" });
  expect(await screen.findByText("No vendors match these filters")).toBeOnTheScreen();

  await press("Clear filters");
  expect(await screen.findByText("Maya Torres")).toBeOnTheScreen();
  await asksFor({});
});

test("later pages load, without repeating a vendor whose rank moved", async () => {
  renderHome({
    "GET /vendors": ({ query }) => (query.cursor ? page([maya, leo]) : page([maya], "next")),
  });
  expect(await screen.findByText("Leo Park")).toBeOnTheScreen();
  expect(screen.getAllByText("Maya Torres")).toHaveLength(1);
});

test("a failure offers Retry", async () => {
  renderHome({
    "GET /vendors": () => {
      throw new ApiError(429, "too_fast", "Slow down a little.");
    },
  });
  expect(await screen.findByText("Slow down a little.")).toBeOnTheScreen();
  fakeApi.reply({ "GET /vendors": page([maya]) });
  await press("Retry");
  expect(await screen.findByText("Maya Torres")).toBeOnTheScreen();
});

test("offline, the grid stays under a banner, and refreshes on reconnecting", async () => {
  renderHome();
  await screen.findByText("Leo Park");
  act(() => fakeApi.setOnline(false));
  await refetchTopics(["vendors"]);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText("Leo Park")).toBeOnTheScreen();

  fakeApi.reply({ "GET /vendors": page([maya]) });
  act(() => fakeApi.setOnline(true));
  await waitFor(() => expect(screen.queryByText("Leo Park")).toBeNull());
  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test("a date filter is dropped when its day has passed", async () => {
  setFilters({ date: "2027-06-01" });
  renderHome();
  await screen.findByText("Maya Torres");
  act(() => fakeApi.setNow(TEST_NOW + DAY));
  await asksFor({});
});

test("a saved filter for a retired beach is dropped", async () => {
  setFilters({ beachId: "retired" });
  renderHome();
  await asksFor({});
  expect(useFilters.getState().beachId).toBeNull();
});
