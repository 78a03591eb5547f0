import { z } from "zod";
import { DateText, Id, Instant, pageOf } from "./common";
import type { RouteTable } from "./route";

export const Beach = z.object({
  id: Id,
  name: z.string(),
  area: z.string(),
  lat: z.number(),
  lng: z.number(),
  vendorCount: z.int(),
});
export type Beach = z.infer<typeof Beach>;

const TideLevel = z.object({ at: Instant, heightFt: z.number() });

/** Tides are predicted for La Jolla, in feet above mean lower low water. */
export const Conditions = z.object({
  sunriseAt: Instant,
  sunsetAt: Instant,
  tides: z.array(TideLevel.extend({ kind: z.enum(["high", "low"]) })),
  /** Every half hour, from before sunrise to after sunset. */
  curve: z.array(TideLevel.extend({ rising: z.boolean() })),
});
export type Conditions = z.infer<typeof Conditions>;

export const beachRoutes = {
  "GET /beaches": {
    summary: "Every beach, north to south",
    access: "signedIn",
    response: pageOf(Beach),
  },
  "GET /beaches/:id/conditions": {
    summary: "Daylight and predicted tides on a date",
    access: "signedIn",
    query: z.object({ date: DateText }),
    response: Conditions,
  },
} satisfies RouteTable;
