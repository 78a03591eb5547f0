import cors from "cors";
import { sql } from "drizzle-orm";
import express, { type ErrorRequestHandler } from "express";
import type { RouteKey } from "@/domain/wire";
import type { Context } from "@/server/context";
import { done, type Handlers } from "./handler";
import { mount } from "./mount";
import { describeApi } from "./openapi";
import { notFound, toRefusal } from "./refusals";
import { securityHeaders } from "./security";
import { webApp } from "./webApp";

export function createApp(ctx: Context, productHandlers: Handlers) {
  let description: string | undefined;
  const handlers: Handlers = {
    "GET /health": () => ({ mode: ctx.mode, supportEmail: ctx.settings.supportEmail }),
    "GET /ready": () => ctx.db.execute(sql`select 1`).then(() => done),
    "GET /openapi.json": () =>
      (description ??= JSON.stringify(describeApi(Object.keys(handlers) as RouteKey[]))),
    ...productHandlers,
  };

  const { corsOrigins = [], proxyHops = 0 } = ctx.settings;
  const app = express();
  app.set("etag", false);
  app.set("x-powered-by", false);
  app.set("trust proxy", proxyHops);
  app.use(securityHeaders(ctx.settings));
  if (corsOrigins.length > 0) {
    app.use(cors({ origin: corsOrigins, exposedHeaders: ["X-Server-Time"], maxAge: 7200 }));
  }
  mount(app, ctx, handlers);
  app.use(webApp());
  app.use(() => {
    throw notFound("page");
  });
  app.use(((error, _req, res, next) => {
    if (res.headersSent) return next(error);
    const refusal = toRefusal(error, ctx.log);
    res.status(refusal.status).type("json").json(refusal.body);
  }) satisfies ErrorRequestHandler);
  return app;
}
