import { once } from "node:events";
import { describe, expect, test } from "vitest";
import { DAY, MINUTE } from "@/domain/time";
import { tokens } from "@/server/db/schema/users";
import { sharedTestServer } from "@/server/testing/server";
import { oneTimeCodes } from "./codes";

const server = sharedTestServer();
const verify = (email, code) => server.anonymous.request("POST", "/auth/verify", { email, code });

test("an email typed with capitals and spaces reaches the same account", async () => {
  const first = await verify("kai@example.com", "000000");
  const second = await verify("  Kai@Example.COM ", "000 000");
  expect(first.body.user).toMatchObject({ email: "kai@example.com", role: null });
  expect(second.body.user.id).toBe(first.body.user.id);
});

test("a wrong code is a 401, and a malformed email a 400 that names the field", async () => {
  expect((await verify("kai@example.com", "123456")).status).toBe(401);
  for (const email of ["kai", "kai@example", "a@example.com,b@example.com", "a\r\nb@example.com"]) {
    const { status, body } = await verify(email, "000000");
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ["email"]]);
  }
});

test("a role is chosen once, and never admin", async () => {
  const user = await server.signIn();
  expect((await user.request("PATCH", "/me", { role: "admin" })).status).toBe(400);
  expect((await user.patch("/me", { role: "surfer" })).role).toBe("surfer");
  expect((await user.request("PATCH", "/me", { role: "vendor" })).status).toBe(409);
});

test("a name's length is counted in code points, after trimming", async () => {
  const user = await server.newSurfer();
  const longest = "🏄".repeat(60);
  expect((await user.patch("/me", { displayName: ` ${longest} ` })).displayName).toBe(longest);
  const { body } = await user.request("PATCH", "/me", { displayName: `${longest}a` });
  expect(body.error.fields).toEqual({ displayName: "Use at most 60 characters." });
});

test("a token is stored hashed, is renewed by use, and lapses after 90 idle days", async () => {
  const [busy, idle] = [await server.newSurfer(), await server.newSurfer()];
  expect(JSON.stringify(await server.ctx.db.select().from(tokens))).not.toContain(busy.token);
  await server.setClock(server.clock.now() + 89 * DAY);
  await busy.get("/me");
  await server.setClock(server.clock.now() + 2 * DAY);
  expect((await busy.request("GET", "/me")).status).toBe(200);
  expect((await idle.request("GET", "/me")).status).toBe(401);
});

test("signing out ends the token and its socket, and a bad token fails the handshake", async () => {
  const user = await server.newSurfer();
  const socket = server.connect(user);
  await once(socket, "connect");
  await Promise.all([once(socket, "disconnect"), user.post("/auth/logout")]);
  expect((await user.request("GET", "/me")).status).toBe(401);
  const [error] = await once(server.connect(user), "connect_error");
  expect(error.data.status).toBe(401);
});

describe("a real code", () => {
  const email = "real@example.com";
  let sent;
  const codes = oneTimeCodes(async (_, code) => void (sent = code));
  const redeem = (code) => codes.redeem(server.ctx, email, code);

  test("works once, even when sent twice at the same moment", async () => {
    await codes.send(server.ctx, email);
    expect((await Promise.all([redeem(sent), redeem(sent)])).sort()).toEqual([false, true]);
  });

  test.each([
    [4, true],
    [5, false],
  ])("after %i wrong tries: %s", async (tries, works) => {
    await codes.send(server.ctx, email);
    for (let count = 0; count < tries; count++) expect(await redeem("wrong")).toBe(false);
    expect(await redeem(sent)).toBe(works);
  });

  test("lapses after ten minutes", async () => {
    await codes.send(server.ctx, email);
    server.clock.set(server.clock.now() + 10 * MINUTE);
    expect(await redeem(sent)).toBe(false);
  });
});

test("the API describes itself", async () => {
  const { paths } = await server.anonymous.get("/openapi.json");
  expect(paths["/me"].patch["x-access"]).toBe("signedIn");
  expect(paths["/beaches/{id}/conditions"].get.parameters.map(({ name }) => name)).toEqual([
    "id",
    "date",
  ]);
});

test("requests that arrive together are each answered for their own token", async () => {
  const people = await Promise.all(Array.from({ length: 6 }, () => server.newSurfer()));
  await people[2].post("/auth/logout");
  const callers = [...people, server.as("made-up"), people[0], people[2]];

  const replies = await Promise.all(callers.map((caller) => caller.request("GET", "/me")));
  expect(replies.map(({ status, body }) => body.id ?? status)).toEqual(
    callers.map((caller) => (caller === people[2] ? 401 : (caller.id ?? 401))),
  );
});
