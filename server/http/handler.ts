import type { Request, Response } from "express";
import type { z } from "zod";
import type { RouteKey, RouteOutput, RouteParams, Routes } from "@/domain/wire";
import type { Caller } from "@/server/auth/tokens";
import type { Context } from "@/server/context";

type Parsed<Spec, Name extends string> =
  Spec extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** A request that has passed its route's access rule and schemas. */
export interface Call<Key extends RouteKey> {
  ctx: Context;
  caller: Routes[Key]["access"] extends "public" | "loopback" ? undefined : Caller;
  params: RouteParams<Key>;
  query: Parsed<Routes[Key], "query">;
  body: Parsed<Routes[Key], "body">;
  req: Request;
  res: Response;
}

/** A route with a media type returns its text, or nothing if it wrote the reply itself. */
type Reply<Key extends RouteKey> = Routes[Key]["response"] extends string
  ? string | void
  : RouteOutput<Key>;

export type Handlers = {
  [Key in RouteKey]?: (call: Call<Key>) => Reply<Key> | Promise<Reply<Key>>;
};

export const done = { ok: true } as const;
