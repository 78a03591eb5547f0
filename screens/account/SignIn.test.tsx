import { act, render, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { openBrowserAsync } from "expo-web-browser";
import { MINUTE } from "@/domain/time";
import { TIMEOUT_MS } from "@/services/api";
import { queryClient } from "@/services/queryClient";
import { awaitCode, restoreAwaitedCode, useAwaitedCode } from "@/stores/awaitedCode";
import { useFilters } from "@/stores/filters";
import { useSession } from "@/stores/session";
import { fakeApi } from "@/testing/fakeApi";
import { testUser } from "@/testing/people";
import { press, type } from "@/testing/press";
import { Providers } from "@/testing/render";
import { ApiError } from "@/utils/errors";
import { SignIn } from "./SignIn";

function renderSignIn(mode: "demo" | "live" = "live") {
  fakeApi.reply({
    "GET /health": { mode, supportEmail: "help@example.com" },
    "POST /auth/request": { ok: true },
    "POST /auth/verify": ({ body }) => {
      if (body.code !== "000000") throw new ApiError(401, "wrong_code", "That code isn't right.");
      return { token: "secret", user: testUser({ role: null }) };
    },
    "PATCH /me": ({ body }) => testUser(body),
  });
  render(<SignIn />, { wrapper: Providers });
}

test("a new surfer gives an email, a code, a role and a name", async () => {
  renderSignIn();
  await type("Email", " Kai@Example.com ");
  await press("Continue");

  await type("Code", "123456");
  await press("Sign in");
  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("123456");
  await type("Code", "000 000");
  await press("Sign in");

  await press("Create account");
  expect(screen.getByText("Choose Surfer or Vendor.")).toBeOnTheScreen();
  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
  await press(/^Surfer/, "radio");
  await type("Your name", "Kai");
  await press("First-timer", "radio");
  await press("Create account");

  await waitFor(() => expect(useSession.getState().user?.role).toBe("surfer"));
  expect(fakeApi.callsTo("POST /auth/request")[0]?.body).toEqual({ email: "kai@example.com" });
  expect(fakeApi.callsTo("PATCH /me").map((call) => call.body)).toEqual([
    { role: "surfer", displayName: "Kai", skillLevel: "first_timer" },
  ]);
  expect(useFilters.getState().types).toEqual(["instructor"]);
  expect(await getItemAsync("lineup.token")).toBe("secret");
});

test.each([
  [9, "Code"],
  [11, "Email"],
])("a restart %i minutes after a code was sent opens on %s", async (minutes, field) => {
  jest.useFakeTimers();
  awaitCode("kai@example.com");
  useAwaitedCode.setState({ email: null });
  await jest.advanceTimersByTimeAsync(minutes * MINUTE);
  await restoreAwaitedCode();
  renderSignIn();
  expect(await screen.findByLabelText(field)).toBeOnTheScreen();
});

test("a late reply to Send again does not undo Change email", async () => {
  renderSignIn();
  await type("Email", "kia@example.com");
  await press("Continue");
  await screen.findByLabelText("Code");
  let answer;
  fakeApi.reply({ "POST /auth/request": () => new Promise((resolve) => (answer = resolve)) });
  await press("Send again");
  await press("Change email");
  await type("Email", "kai@example.com");

  await act(async () => answer({ ok: true }));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("kai@example.com");
});

test("a malformed email is caught before it is sent", async () => {
  renderSignIn();
  await type("Email", "kai@");
  await press("Continue");
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(fakeApi.callsTo("POST /auth/request")).toEqual([]);
});

test("a slow server shows progress, and Try again after 15 s", async () => {
  jest.useFakeTimers();
  renderSignIn();
  fakeApi.reply({ "POST /auth/request": () => new Promise(() => undefined) });
  await type("Email", "kai@example.com");
  await press("Continue");
  await act(() => jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1000));
  expect(screen.getByRole("button", { name: "Continue" })).toBeBusy();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  fakeApi.reply({ "POST /auth/request": { ok: true } });
  await press("Try again");
  expect(await screen.findByText("Signing in as kai@example.com")).toBeOnTheScreen();
});

test("the demo offers its sample accounts in one tap", async () => {
  renderSignIn("demo");
  await press("Sample account: Coach");
  await waitFor(() => expect(useSession.getState().token).toBe("secret"));
  expect(fakeApi.callsTo("POST /auth/verify")[0]?.body.email).toBe("coach@example.com");
});

test("a live server shows no trace of the demo, and links to its terms", async () => {
  renderSignIn();
  await press("Terms", "link");
  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/^http.*\/legal\/terms$/));
  expect(screen.queryByText(/demo|sample/i)).toBeNull();
});
