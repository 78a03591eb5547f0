import express, { type Express, type Request } from "express";
import { MAX_JSON_BYTES } from "@/domain/limits";
import type { Role } from "@/domain/people";
import { routes, type RouteKey } from "@/domain/wire";
import { Id } from "@/domain/wire/common";
import type { Access, RouteSpec } from "@/domain/wire/route";
import { authenticate, bearerOf } from "@/server/auth/tokens";
import type { Context } from "@/server/context";
import type { Handlers } from "./handler";
import { forbidden, notFound, parse } from "./refusals";
import { isLocalCaller } from "./security";

const ROLES_ALLOWED: Partial<Record<Access, { roles: Role[]; who: string }>> = {
  member: { roles: ["surfer", "vendor"], who: "surfers and vendors" },
  surfer: { roles: ["surfer"], who: "surfers" },
  vendor: { roles: ["vendor"], who: "vendors" },
  admin: { roles: ["admin"], who: "admins" },
};

async function admit(ctx: Context, access: Access, req: Request) {
  if (access === "public") return undefined;
  if (access === "loopback") {
    if (!isLocalCaller(req)) throw notFound("page");
    return undefined;
  }
  const caller = await authenticate(ctx, bearerOf(req.headers.authorization));
  const allowed = ROLES_ALLOWED[access];
  if (allowed && !allowed.roles.some((role) => role === caller.role)) {
    throw forbidden(`Only ${allowed.who} can do that.`);
  }
  return caller;
}

function readParams(spec: RouteSpec, req: Request) {
  const params: Record<string, unknown> = { ...req.params };
  for (const name in params) {
    if (name !== "id" && !name.endsWith("Id")) continue;
    const id = Id.safeParse(params[name]);
    if (!id.success) throw notFound("page");
    params[name] = id.data;
  }
  return spec.params ? { ...params, ...parse(spec.params, params) } : params;
}

/** A blank query value, as an untouched filter sends, reads as absent. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

export function splitKey(key: RouteKey) {
  const [method = "", path = ""] = key.split(" ");
  return { method: method.toLowerCase() as "get" | "post" | "put" | "patch" | "delete", path };
}

export function mount(app: Express, ctx: Context, handlers: Handlers) {
  const json = express.json({ limit: MAX_JSON_BYTES });
  // Fixed paths go first, so that /vendors/me is never read as /vendors/:id.
  const keys = (Object.keys(handlers) as RouteKey[]).sort(
    (a, b) => a.split(":").length - b.split(":").length,
  );
  for (const key of keys) {
    const spec: RouteSpec = routes[key];
    const handler = handlers[key] as (call: object) => unknown;
    const { method, path } = splitKey(key);
    app[method](path, ...(spec.body ? [json] : []), async (req, res) => {
      res.setHeader("Cache-Control", "no-store");
      const reply = await handler({
        ctx,
        caller: await admit(ctx, spec.access, req),
        params: readParams(spec, req),
        query: spec.query && parse(spec.query, withoutBlanks(req.query)),
        body: spec.body && parse(spec.body, req.body ?? {}),
        req,
        res,
      });
      if (reply === undefined) return;
      res.setHeader("X-Server-Time", ctx.clock.now());
      if (typeof spec.response === "string") res.type(spec.response).send(reply);
      else res.json(reply);
    });
  }
}
