import { z } from "zod";
import { Done } from "./common";
import type { RouteTable } from "./route";

export const systemRoutes = {
  "GET /health": {
    summary: "Whether the server is up, and in which mode",
    access: "public",
    response: z.object({ mode: z.enum(["demo", "live"]), supportEmail: z.string() }),
  },
  "GET /ready": { summary: "Whether the database answers", access: "public", response: Done },
  "GET /openapi.json": { summary: "This document", access: "public", response: "application/json" },
} satisfies RouteTable;
