import { screen } from "@testing-library/react-native";
import { fakeApi } from "@/testing/fakeApi";
import { press } from "@/testing/press";
import { renderAsVendor } from "@/testing/renderAsVendor";
import { blankProfile } from "@/testing/vendorProfiles";
import { MyProfile } from "./MyProfile";

test("the checklist links to what is missing", async () => {
  const { currentRoute } = renderAsVendor(MyProfile, blankProfile);
  expect(await screen.findByText(/^7 steps to go/)).toBeOnTheScreen();
  await press(/Set your hourly rate/);
  expect(currentRoute()).toEqual({ name: "EditProfile", params: { section: "rate" } });
});

test("a rejected vendor reads the reason, and applies again", async () => {
  const { change } = renderAsVendor(MyProfile, {
    approval: "rejected",
    rejectReason: "Add your permit.",
    visible: false,
  });
  fakeApi.reply({ "POST /vendors/me/apply": () => change({ approval: "pending" }) });
  expect(await screen.findByText(/Add your permit\./)).toBeOnTheScreen();
  await press("Apply again");
  expect(await screen.findByText("Your application is pending")).toBeOnTheScreen();
});

test("a suspended vendor is told what stands, and whom to write to", async () => {
  renderAsVendor(MyProfile, { approval: "suspended", visible: false });
  expect(await screen.findByText(/earned payouts stand.*help@example\.com/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply again" })).toBeNull();
});
