import type { z } from "zod";

/** Who may call a route. `member` is a surfer or a vendor; `loopback` is this machine, signed out. */
export type Access = "public" | "loopback" | "signedIn" | "member" | "surfer" | "vendor" | "admin";

export interface RouteSpec {
  summary: string;
  access: Access;
  /** Path parameters named `id` or `…Id` are uuids; this declares any others. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a multipart form with one `file`, which the handler reads. */
  upload?: true;
  /** A JSON reply's schema, or the media type of a reply that the handler writes. */
  response: z.ZodType | string;
}

/** Routes keyed as `"GET /vendors/:id"`. */
export type RouteTable = Record<
  `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`,
  RouteSpec
>;
