import type { Action } from "@/domain/lifecycle/state";
import type { Caller } from "@/server/auth/tokens";
import type { Context } from "@/server/context";
import { act, type ActOptions } from "./act";
import { bookingDetail } from "./detail";

/** The whole of an action's route: take it, and answer with the booking as it then is. */
export async function actAndShow(
  { ctx, caller, params }: { ctx: Context; caller: Caller; params: { id: string } },
  action: Action,
  options?: ActOptions,
) {
  await act(ctx, caller, params.id, action, options);
  return bookingDetail(ctx, caller, params.id);
}
