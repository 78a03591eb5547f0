import { once } from "node:events";
import { get } from "node:http";
import { describe, expect, test } from "vitest";
import { sharedTestServer } from "@/server/testing/server";

async function ask(server, path, headers = {}) {
  const [reply] = await once(get(server.url + path, { headers }), "response");
  return reply.resume();
}

describe("a demo", () => {
  const server = sharedTestServer();

  test("sends a content policy, and nothing that would break plain HTTP on a LAN", async () => {
    const { headers } = await ask(server, "/health", { origin: "https://other.example.com" });
    expect(headers["content-security-policy"]).toContain("default-src 'self'");
    expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
    expect(headers["cross-origin-resource-policy"]).toBe("cross-origin");
    expect(headers).not.toHaveProperty("strict-transport-security");
    expect(headers).not.toHaveProperty("access-control-allow-origin");
  });

  test("answers /demo for a program on this machine, and for its own pages", async () => {
    const ownPage = { origin: server.url, "sec-fetch-site": "same-origin" };
    expect((await ask(server, "/demo/payments")).statusCode).toBe(200);
    expect((await ask(server, "/demo/payments", ownPage)).statusCode).toBe(200);
  });

  test.each([
    { origin: "https://other.example.com" },
    { "sec-fetch-site": "cross-site" },
    { host: "other.example.com" },
    { "x-forwarded-for": "203.0.113.7" },
    { forwarded: "for=203.0.113.7" },
  ])("hides /demo from a request with %o", async (headers) => {
    expect((await ask(server, "/demo/payments", headers)).statusCode).toBe(404);
  });
});

describe("a server behind an HTTPS proxy", () => {
  const partner = "https://partner.example.com";
  const server = sharedTestServer({
    publicUrl: "https://lineup.example.com",
    corsOrigins: [partner],
    proxyHops: 1,
    rateLimits: true,
  });

  test("pins HTTPS, and opens the API to the listed origins only", async () => {
    const listed = await ask(server, "/health", { origin: partner });
    const other = await ask(server, "/health", { origin: "https://other.example.com" });
    expect(listed.headers["strict-transport-security"]).toContain("max-age=");
    expect(listed.headers["access-control-allow-origin"]).toBe(partner);
    expect(other.headers).not.toHaveProperty("access-control-allow-origin");
  });

  test("limits sign-ins by the address that its own proxy reports", async () => {
    const guessFrom = async (forwardedFor) => {
      const { status } = await fetch(`${server.url}/auth/verify`, {
        method: "POST",
        headers: { "content-type": "application/json", "x-forwarded-for": forwardedFor },
        body: JSON.stringify({ email: "sam@example.com", code: "123456" }),
      });
      return status;
    };
    for (let used = 0; used < 300; used++) await server.ctx.limit("signInsPerAddress", "192.0.2.1");
    expect(await guessFrom("192.0.2.9, 192.0.2.1")).toBe(429);
    expect(await guessFrom("192.0.2.1, 192.0.2.9")).toBe(401);
  });
});
