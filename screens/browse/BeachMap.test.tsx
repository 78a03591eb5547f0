import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { setFilters, useFilters } from "@/stores/filters";
import { shores, swamis, vendorCard } from "@/testing/browse";
import { page } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { BeachMap } from "./BeachMap";

const renderMap = () =>
  renderScreen(BeachMap, {
    api: {
      "GET /beaches": page([swamis, shores]),
      "GET /vendors": ({ query }) => page(query.beachId === "shores" ? [vendorCard()] : []),
    },
  });

test("iOS has the system's map, and Android without a key the drawn one with its credit", async () => {
  renderMap();
  await screen.findByLabelText("Swami's, 0 vendors");
  expect(screen.queryByTestId("native-map") !== null).toBe(Platform.OS === "ios");
  expect(screen.queryByText(/OpenStreetMap/) !== null).toBe(Platform.OS === "android");
});

test("a pin shows who serves the beach, and filters Home", async () => {
  setFilters({ search: "someone else" });
  const { currentRoute } = renderMap();
  fireEvent.press(await screen.findByLabelText("La Jolla Shores, 1 vendor"));
  expect(useFilters.getState().beachId).toBe("shores");
  expect(await screen.findByText("Maya Torres")).toBeOnTheScreen();

  await press("See 1 vendor");
  expect(useFilters.getState()).toMatchObject({ beachId: "shores", search: "" });
  expect(currentRoute()).toMatchObject({ name: "Tabs", params: { screen: "Home" } });
});

test("a beach without vendors says so", async () => {
  renderMap();
  fireEvent.press(await screen.findByLabelText("Swami's, 0 vendors"));
  expect(await screen.findByText(/No one works here yet/)).toBeOnTheScreen();
});
