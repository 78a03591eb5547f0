import type { RouteKey, RouteOutput } from "@/domain/wire";
import { setReachable } from "@/services/connection";
import { setServerNow } from "@/services/serverClock";
import { ApiError } from "@/utils/errors";

export interface Call {
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Record<string, unknown>;
}

/** Each route's reply, or a function that gives it. Throw an ApiError to refuse. */
export type Replies = {
  [Key in RouteKey]?:
    RouteOutput<Key> | ((call: Call) => RouteOutput<Key> | Promise<RouteOutput<Key>>);
};

/** The fake server's clock at the start of each test: Tuesday, June 1 at 9 AM in San Diego. */
export const TEST_NOW = Date.parse("2027-06-01T16:00:00Z");

export const page = <Item>(items: Item[], nextCursor: string | null = null) => ({
  items,
  nextCursor,
});

let replies: Replies = {};
let calls: Call[] = [];
let down = false;
let now = TEST_NOW;

function match(method: string, url: URL) {
  const literalFirst = Object.keys(replies).sort(
    (a, b) => a.split(":").length - b.split(":").length,
  );
  for (const route of literalFirst) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
    const found = pattern.exec(`${method} ${url.pathname}`);
    if (found) return { route, params: { ...found.groups } };
  }
  return { route: `${method} ${url.pathname}`, params: {} };
}

async function answer(call: Call) {
  const reply = replies[call.route as RouteKey];
  try {
    if (reply === undefined) throw new ApiError(404, "not_found", `No fake for ${call.route}.`);
    return { status: 200, body: typeof reply === "function" ? await reply(call) : reply };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, fields } = error;
    return { status, body: { error: { code, message, fields } } };
  }
}

async function fakeFetch(address: string, { method = "GET", body, signal }: RequestInit = {}) {
  if (down) throw new TypeError("Network request failed");
  const url = new URL(address);
  const call = {
    ...match(method, url),
    query: Object.fromEntries(url.searchParams),
    body: typeof body === "string" ? JSON.parse(body) : {},
  };
  calls.push(call);
  const aborted = new Promise<never>((_, reject) => signal?.addEventListener("abort", reject));
  const reply = await Promise.race([answer(call), aborted]);
  const isText = typeof reply.body === "string";
  return {
    ok: reply.status === 200,
    status: reply.status,
    headers: new Map([
      ["X-Server-Time", String(now)],
      ["Content-Type", isText ? "text/plain" : "application/json"],
    ]),
    text: async () => (isText ? reply.body : JSON.stringify(reply.body)),
  };
}

/** Answers the app's real API client, in place of the server. */
export const fakeApi = {
  reply: (more: Replies) => void Object.assign(replies, more),

  callsTo: (route: RouteKey) => calls.filter((call) => call.route === route),

  setOnline(online: boolean) {
    down = !online;
    setReachable(online);
  },

  setNow(instant: number) {
    now = instant;
    setServerNow(instant);
  },

  reset() {
    replies = { "GET /health": { mode: "live", supportEmail: "help@example.com" } };
    calls = [];
    fakeApi.setOnline(true);
    fakeApi.setNow(TEST_NOW);
    Object.assign(globalThis, { fetch: fakeFetch });
  },
};

export const bodiesSentTo = (route: RouteKey) => fakeApi.callsTo(route).map((call) => call.body);
