import { fakeApi, page, TEST_NOW } from "@/testing/fakeApi";
import { ApiError } from "@/utils/errors";
import { api, configureApi } from "./api";
import { serverNow, setServerNow } from "./serverClock";
import { uuid } from "./uuid";

test("it fills in the path, and leaves empty filters out", async () => {
  fakeApi.reply({ "GET /vendors": page([]) });
  await api("GET /vendors", { query: { q: "a&b=c #1", type: "", date: undefined } });
  expect(fakeApi.callsTo("GET /vendors")[0]?.query).toEqual({ q: "a&b=c #1" });

  await expect(api("GET /bookings/:id", { params: { id: "../me" } })).rejects.toThrow(
    "/bookings/..%2Fme",
  );
});

test("a refusal carries the server's message and fields", async () => {
  const refusal = new ApiError(400, "invalid", "Check your name.", { displayName: "Too long." });
  fakeApi.reply({ "PATCH /me": () => Promise.reject(refusal) });
  await expect(api("PATCH /me")).rejects.toMatchObject({ ...refusal, message: refusal.message });
});

test.each([200, 502])("a %i page from a proxy counts as no reply", async (status) => {
  const reply = { ok: status === 200, status, headers: new Map(), text: async () => "<html>" };
  Object.assign(globalThis, { fetch: async () => reply });
  await expect(api("GET /me")).rejects.toMatchObject({ status: 0, code: "unreachable" });
});

test("a 401 ends only the sign-in that made the request", async () => {
  let token = "first";
  const onUnauthorized = jest.fn();
  configureApi({ getToken: () => token, onUnauthorized });
  fakeApi.reply({ "GET /me": () => Promise.reject(new ApiError(401, "unauthorized", "Sign in.")) });

  const late = api("GET /me");
  token = "second";
  await expect(late).rejects.toThrow("Sign in.");
  expect(onUnauthorized).not.toHaveBeenCalled();

  await expect(api("GET /me")).rejects.toThrow("Sign in.");
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("every reply sets the clock", async () => {
  jest.useFakeTimers();
  setServerNow(0);
  await api("GET /health");
  expect(serverNow()).toBe(TEST_NOW);
});

test("uuids are version 4", () => {
  expect(uuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
