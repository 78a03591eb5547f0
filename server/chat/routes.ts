import type { Handlers } from "@/server/http/handler";
import { listMessages } from "./messages";
import {
  findThread,
  listThreads,
  memberOf,
  openThread,
  pairOfBooking,
  pairWithVendor,
} from "./threads";

export const chatHandlers: Handlers = {
  async "POST /threads"({ ctx, caller, body: { vendorId, bookingId = "" } }) {
    const member = memberOf(caller);
    const pair = vendorId
      ? await pairWithVendor(ctx.db, member, vendorId)
      : await pairOfBooking(ctx.db, member, bookingId);
    return openThread(ctx, member, pair);
  },

  "GET /threads": ({ ctx, caller, query }) => listThreads(ctx, memberOf(caller), query),

  "GET /threads/:id": ({ ctx, caller, params }) => findThread(ctx, memberOf(caller), params.id),

  "GET /threads/:id/messages": ({ ctx, caller, params, query }) =>
    listMessages(ctx, caller.id, params.id, query),
};
