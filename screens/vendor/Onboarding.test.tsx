import { screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { queryClient } from "@/services/queryClient";
import { bodiesSentTo, fakeApi } from "@/testing/fakeApi";
import { press, type } from "@/testing/press";
import { renderAsVendor } from "@/testing/renderAsVendor";
import { blankProfile } from "@/testing/vendorProfiles";
import { Onboarding } from "./Onboarding";

test("a step names what is wrong, and is saved before the next one opens", async () => {
  renderAsVendor(Onboarding, blankProfile);
  await press("Continue");
  expect(await screen.findByText("Choose what you offer.")).toBeOnTheScreen();
  expect(screen.getByText("Service: Choose what you offer.")).toBeOnTheScreen();
  await press("Coach", "radio");
  await press("Continue");

  await type("Bio", "Too short");
  await press("Continue");
  expect(await screen.findByRole("alert", { name: /^Write at least 31 more/ })).toBeOnTheScreen();
  await type("Bio", "x".repeat(40));
  await press("Video review");
  await press("Continue");

  await type("Hourly rate, in dollars", "79,99");
  expect(screen.getByText("$87.99")).toBeOnTheScreen();
  await press("Previous step");
  expect(await screen.findByDisplayValue("Video review")).toBeOnTheScreen();
  expect(bodiesSentTo("PATCH /vendors/me")).toEqual([
    { type: "coach" },
    { bio: "x".repeat(40), included: "Video review" },
    { hourlyRateCents: 7999 },
  ]);
});

test("it resumes at the first missing part, and the checklist leads back to a skipped one", async () => {
  const { change } = renderAsVendor(Onboarding, {
    ...blankProfile,
    approval: "accepted",
    missing: ["payouts"],
  });
  fakeApi.reply({ "POST /vendors/me/payouts": { url: "https://processor.example/start" } });
  await press("Skip for now");
  await press(/Connect a payout account/);

  jest.mocked(openBrowserAsync).mockImplementationOnce(async () => {
    change({ payoutsEnabled: true, missing: [], complete: true, visible: true });
    return { type: "cancel" } as never;
  });
  await press("Connect payouts");
  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith("https://processor.example/start"),
  );
  await press("Continue");
  expect(await screen.findByText("You're live")).toBeOnTheScreen();
});

test("the step is in the address, so that a reload returns to it", async () => {
  const { currentRoute } = renderAsVendor(Onboarding, blankProfile, { step: "availability" });
  await press("Skip for now");
  expect(currentRoute().params).toEqual({ step: "payouts" });
  await press("Skip for now");
  expect(currentRoute().params).toEqual({ step: "review" });
  expect(screen.getByText("Almost there")).toBeOnTheScreen();
});

test("parts that are already done are passed over", async () => {
  renderAsVendor(Onboarding, { complete: false, missing: ["rate", "payouts"] });
  await press("Skip for now");
  expect(await screen.findByText("Get paid")).toBeOnTheScreen();
});

test("it starts from the server's profile, not from an older copy on the device", async () => {
  queryClient.setQueryData(["vendors", "me"], blankProfile);
  renderAsVendor(Onboarding, { ...blankProfile, missing: ["rate"] });
  expect(await screen.findByText("Set your rate")).toBeOnTheScreen();
});

test("a step that is returned to shows what a later one saved", async () => {
  const { goBack } = renderAsVendor(Onboarding, {
    missing: ["rate", "payouts"],
    hourlyRateCents: 0,
    payoutsEnabled: false,
  });
  await press("Skip for now");
  await press("Skip for now");
  await press(/hourly rate/i);
  await type("Hourly rate, in dollars", "95");
  await press("Continue");
  expect(await screen.findByText("Get paid")).toBeOnTheScreen();
  for (let steps = 0; steps < 4; steps++) goBack();
  expect(await screen.findByDisplayValue("95")).toBeOnTheScreen();
});
