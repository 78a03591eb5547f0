import { z } from "zod";
import { Done } from "./common";
import type { RouteTable } from "./route";

export const privacyRoutes = {
  "DELETE /me": {
    summary: "Delete the account; 409 while a booking is confirmed or in progress",
    access: "signedIn",
    body: z.object({ eraseReviews: z.boolean().default(false) }),
    response: Done,
  },
  "GET /legal/terms": { summary: "The terms of use", access: "public", response: "text/html" },
  "GET /legal/privacy": { summary: "The privacy policy", access: "public", response: "text/html" },
} satisfies RouteTable;
