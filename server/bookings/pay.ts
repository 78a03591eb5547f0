import { transact } from "@/server/context";
import { only } from "@/server/db/database";
import type { Call } from "@/server/http/handler";
import { conflict, Refusal } from "@/server/http/refusals";
import { beginPayment, holdLapsed, readHold } from "./authorization";
import { bookingsFromHold } from "./lists";
import { settle } from "./settle";

export async function pay({ ctx, caller, params: { id }, body }: Call<"POST /bookings/:id/pay">) {
  const { operations, isRepeat } = await transact(ctx, (tx) =>
    beginPayment(tx, caller.id, id, body.cardToken),
  );
  await settle(ctx, operations, isRepeat);

  // The answer is read back, so that the first call and every repeat give the same one.
  const bookings = await bookingsFromHold(ctx, caller, id);
  if (bookings.length > 0) return { bookings };
  const { state, refusal } = only(await readHold(ctx.db).execute({ id })).hold;
  if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message);
  if (state === "dropped") throw holdLapsed();
  throw conflict(
    "payment_pending",
    "We're still waiting for your bank. You won't be charged twice.",
  );
}
