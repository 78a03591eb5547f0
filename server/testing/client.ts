import { randomUUID } from "node:crypto";
import { at } from "./time";

/** Calls a server as its users would. It needs only an address, so it serves browser tests too. */
export function clientFor(url) {
  function as(token) {
    const request = async (method, path, body) => {
      const form = body instanceof FormData;
      const response = await fetch(new URL(path, url), {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && !form && { "content-type": "application/json" }),
        },
        body: form ? body : JSON.stringify(body),
      });
      const isJson = response.headers.get("content-type")?.includes("json");
      const { status, headers } = response;
      return { status, headers, body: await (isJson ? response.json() : response.text()) };
    };
    const expectingSuccess = (method) => async (path, body) => {
      const reply = await request(method, path, body);
      if (reply.status !== 200) {
        throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
      }
      return reply.body;
    };
    return {
      token,
      /** Gives `{status, headers, body}`, whatever the status. The others give the body of a 200, or throw. */
      request,
      get: expectingSuccess("GET"),
      post: expectingSuccess("POST"),
      put: expectingSuccess("PUT"),
      patch: expectingSuccess("PATCH"),
      delete: expectingSuccess("DELETE"),
    };
  }

  const anonymous = as(undefined);

  async function signIn(email = `${randomUUID()}@example.com`, profile = undefined) {
    const { token, user } = await anonymous.post("/auth/verify", { email, code: "000000" });
    const client = as(token);
    return { ...(profile ? await client.patch("/me", profile) : user), ...client };
  }

  return {
    as,
    anonymous,
    signIn,
    admin: () => signIn("admin@example.com"),
    newSurfer: (profile = {}) =>
      signIn(undefined, { role: "surfer", displayName: "Sam Surfer", ...profile }),
    /** Takes milliseconds or San Diego wall-clock time, and waits for the work that is then due. */
    setClock: (now) =>
      anonymous.post("/demo/clock", {
        now: new Date(typeof now === "string" ? at(now) : now).toISOString(),
      }),
    /** The processor's record for a booking, as `["authorize 13200", …]`. */
    async payments(bookingId) {
      const { items } = await anonymous.get("/demo/payments");
      return items
        .filter((row) => row.bookingId === bookingId)
        .map((row) => `${row.op} ${row.amountCents}`);
    },
  };
}
