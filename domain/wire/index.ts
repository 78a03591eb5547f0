import type { z } from "zod";
import { accountRoutes } from "./account";
import { adminRoutes } from "./admin";
import { beachRoutes } from "./beaches";
import { bookingRoutes } from "./bookings";
import { browseRoutes } from "./browse";
import { chatRoutes } from "./chat";
import { checkoutRoutes } from "./checkout";
import { demoRoutes } from "./demo";
import { mediaRoutes } from "./media";
import { notificationRoutes } from "./notifications";
import { privacyRoutes } from "./privacy";
import { systemRoutes } from "./system";
import { vendorRoutes } from "./vendors";

/** The whole API. The server validates with it, the app takes its types, and OpenAPI describes it. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...beachRoutes,
  ...browseRoutes,
  ...vendorRoutes,
  ...checkoutRoutes,
  ...bookingRoutes,
  ...mediaRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...adminRoutes,
  ...privacyRoutes,
  ...demoRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
export type RouteParams<Key extends RouteKey> = Record<ParamNames<Key>, string>;

/** A part of a request, optional when nothing in it is required. */
type Part<Name extends string, Value> =
  Record<never, never> extends Value ? { [N in Name]?: Value } : { [N in Name]: Value };

type SchemaPart<Spec, Name extends "query" | "body"> =
  Spec extends Record<Name, infer Schema extends z.ZodType>
    ? Part<Name, z.input<Schema>>
    : { [N in Name]?: undefined };

export type RouteInput<Key extends RouteKey> = Part<"params", RouteParams<Key>> &
  SchemaPart<Routes[Key], "query"> &
  SchemaPart<Routes[Key], "body">;

export type RouteOutput<Key extends RouteKey> = Routes[Key]["response"] extends z.ZodType
  ? z.output<Routes[Key]["response"]>
  : string;
