import type { RouteInput, RouteKey, RouteOutput } from "@/domain/wire";
import type { ErrorBody } from "@/domain/wire/common";
import { ApiError } from "@/utils/errors";
import { checkConnection } from "./connection";
import { setServerNow } from "./serverClock";
import { serverUrl } from "./serverUrl";

export const TIMEOUT_MS = 15_000;

interface Credentials {
  getToken: () => string | null;
  onUnauthorized: () => void;
}

let credentials: Credentials = { getToken: () => null, onUnauthorized: () => undefined };

export function configureApi(next: Credentials) {
  credentials = next;
}

export const currentToken = () => credentials.getToken();

export function authHeaders(): Record<string, string> {
  const token = currentToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

function urlFor(pattern: string, { params = {}, query = {} }: Parts) {
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null && value !== "") search.set(name, String(value));
  }
  const text = search.toString();
  return serverUrl(text ? `${path}?${text}` : path);
}

function errorIn(text: string) {
  try {
    return (JSON.parse(text) as Partial<ErrorBody>).error;
  } catch {
    return undefined;
  }
}

/** The error for a request that got no answer from our server. */
export function noReply(timedOut = false) {
  void checkConnection();
  return timedOut
    ? new ApiError(0, "timeout", "This is taking too long. Check your connection.")
    : new ApiError(0, "unreachable", "Can't reach Lineup. Check your connection.");
}

/** The error for a failed reply. A 401 also ends the sign-in that the request was made with. */
export function refusal(status: number, text: string, token = currentToken()) {
  const error = errorIn(text);
  if (!error?.message) return noReply();
  if (status === 401 && token !== null && token === currentToken()) credentials.onUnauthorized();
  return new ApiError(status, error.code, error.message, error.fields);
}

export type InputArgs<Key extends RouteKey> =
  Record<never, never> extends RouteInput<Key>
    ? [input?: RouteInput<Key>]
    : [input: RouteInput<Key>];

/** Calls a route, as in `api("GET /vendors/:id", { params: { id } })`. Throws an ApiError. */
export async function api<Key extends RouteKey>(
  route: Key,
  ...[input]: InputArgs<Key>
): Promise<RouteOutput<Key>> {
  const [method, pattern = ""] = route.split(" ");
  const parts = (input ?? {}) as Parts;
  const token = currentToken();
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  const hasBody = method !== "GET";

  let reply: Response;
  let text: string;
  try {
    reply = await fetch(urlFor(pattern, parts), {
      method,
      signal: abort.signal,
      headers: { ...authHeaders(), ...(hasBody && { "Content-Type": "application/json" }) },
      body: hasBody ? JSON.stringify(parts.body ?? {}) : undefined,
    });
    text = await reply.text();
  } catch {
    throw noReply(abort.signal.aborted);
  } finally {
    clearTimeout(timer);
  }

  const serverTime = Number(reply.headers.get("X-Server-Time"));
  if (serverTime) setServerNow(serverTime);
  if (!reply.ok) throw refusal(reply.status, text, token);
  if (!serverTime) throw noReply();
  return reply.headers.get("Content-Type")?.includes("json") ? JSON.parse(text) : (text as never);
}
