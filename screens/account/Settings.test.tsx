import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { ALL_TOGGLES_ON } from "@/domain/notifications";
import type { Role } from "@/domain/people";
import { useFilters } from "@/stores/filters";
import { useSession } from "@/stores/session";
import { fakeApi, page, type Replies } from "@/testing/fakeApi";
import { device } from "@/testing/fakeNotifications";
import { testUser } from "@/testing/people";
import { press, pressInDialog } from "@/testing/press";
import { renderScreen } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { BlockedPeople } from "./BlockedPeople";
import { Settings } from "./Settings";

async function open(api: Replies = {}, role: Role = "surfer") {
  const shown = renderScreen(Settings, { user: { role }, api });
  await screen.findByText("help@example.com");
  return shown;
}

const refuse = (status: number, message: string) => () => {
  throw new ApiError(status, "refused", message);
};

test("a blank name is refused beside the field, and a good one is saved", async () => {
  await open({ "PATCH /me": testUser({ displayName: "Kai M." }) });
  fireEvent.changeText(screen.getByLabelText("Name"), "  ");
  await press("Save name");
  await screen.findByText("This can't be empty.");

  fireEvent.changeText(screen.getByLabelText("Name"), "Kai M.");
  await press("Save name");
  await screen.findByText("Name saved");
  expect(fakeApi.callsTo("PATCH /me")).toMatchObject([{ body: { displayName: "Kai M." } }]);
});

test("Home follows a new skill level", async () => {
  await open({ "PATCH /me": testUser({ skillLevel: "beginner" }) });
  fireEvent.press(screen.getByRole("radio", { name: "Beginner" }));
  await waitFor(() => expect(useFilters.getState().types).toEqual(["instructor"]));
});

test("a toggle saves only itself, and springs back if that fails", async () => {
  await open({ "PATCH /me": testUser({ notify: { ...ALL_TOGGLES_ON, messages: false } }) });
  fireEvent(screen.getByLabelText("Messages"), "valueChange", false);
  await waitFor(() => expect(useSession.getState().user?.notify.messages).toBe(false));
  expect(fakeApi.callsTo("PATCH /me")[0]?.body).toEqual({ notify: { messages: false } });

  fakeApi.reply({ "PATCH /me": refuse(503, "Lineup is briefly unavailable.") });
  fireEvent(screen.getByLabelText("Session reminders"), "valueChange", false);
  await screen.findByText("Lineup is briefly unavailable.");
  await waitFor(() =>
    expect(screen.getByLabelText("Session reminders")).toHaveProp(
      Platform.OS === "ios" ? "value" : "on",
      true,
    ),
  );
});

test("alerts can be allowed from here", async () => {
  await open();
  await press("Allow alerts");
  await waitFor(() => expect(screen.queryByText("Allow alerts")).toBeNull());
  expect(device.permission).toBe("granted");
});

test("a vendor has Earnings and no skill level, and the terms open in a browser", async () => {
  const { currentRoute } = await open({}, "vendor");
  expect(screen.queryByText("Skill level")).toBeNull();
  fireEvent.press(screen.getByText("Terms of use"));
  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/\/legal\/terms$/));
  fireEvent.press(screen.getByText("Earnings"));
  expect(currentRoute().name).toBe("Earnings");
});

test("signing out ends the sign-in on the server and on the device", async () => {
  await open({ "POST /auth/logout": { ok: true } });
  fireEvent.press(screen.getByText("Sign out"));
  await screen.findByText("Sign out?");
  await pressInDialog("Sign out");
  await waitFor(() => expect(useSession.getState().token).toBeNull());
  expect(fakeApi.callsTo("POST /auth/logout")).toHaveLength(1);
});

test("deletion asks twice, shows a refusal, and passes on the choice about reviews", async () => {
  await open({ "DELETE /me": refuse(409, "You have a booking that is confirmed.") });
  fireEvent.press(screen.getByText("Delete account"));
  fireEvent(await screen.findByLabelText("Erase the text of my reviews"), "valueChange", true);
  await press("Continue");
  await screen.findByText("Delete your account for good?");
  expect(fakeApi.callsTo("DELETE /me")).toEqual([]);

  await press("Delete for good");
  await screen.findByText("You have a booking that is confirmed.");
  expect(useSession.getState().user).not.toBeNull();

  fakeApi.reply({ "DELETE /me": { ok: true } });
  await press("Delete for good");
  await screen.findByText("Your account has been deleted");
  expect(useSession.getState().user).toBeNull();
  expect(fakeApi.callsTo("DELETE /me")[1]?.body).toEqual({ eraseReviews: true });
});

test("a blocked person can be unblocked", async () => {
  const rex = { id: "rex", displayName: "Rex", avatarUrl: null };
  renderScreen(BlockedPeople, { api: { "GET /blocks": page([rex]) } });
  await screen.findByText("Rex");
  fakeApi.reply({ "DELETE /blocks/:userId": { ok: true }, "GET /blocks": page([]) });

  await press("Unblock Rex");
  await screen.findByText("No one is blocked");
  expect(fakeApi.callsTo("DELETE /blocks/:userId")).toMatchObject([{ params: { userId: "rex" } }]);
});
