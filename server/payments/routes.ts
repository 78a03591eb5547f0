import { type Context, transact } from "@/server/context";
import type { Handlers } from "@/server/http/handler";
import { plainPage } from "@/server/http/page";
import { wholeList } from "@/server/http/paging";
import { conflict } from "@/server/http/refusals";
import { lockVendor, saveVendor } from "@/server/vendors/store";
import { askProcessor } from "./patience";
import { findVendor, syncPayouts } from "./payoutAccount";

const returnUrlFor = ({ settings }: Context, userId: string) =>
  `${settings.publicUrl ?? ""}/payments/return/${userId}`;

/** Takes nothing on trust from the visit: it only prompts us to ask the processor. */
export async function welcomeBack(ctx: Context, userId: string) {
  const vendor = await findVendor(ctx, userId);
  if (vendor) await syncPayouts(ctx, vendor);
  return plainPage({
    title: "All done here",
    paragraphs: ["Close this page to go back to Lineup."],
  });
}

export const paymentHandlers: Handlers = {
  async "GET /payments/methods"({ ctx, caller }) {
    const methods = await askProcessor(ctx, () =>
      ctx.processor.listPaymentMethods({ customerId: caller.id }),
    );
    return wholeList(methods.map(({ token, label }) => ({ token, label })));
  },

  async "POST /payments/methods"({ ctx, caller }) {
    const call = { customerId: caller.id, returnUrl: returnUrlFor(ctx, caller.id) };
    const { url } = await askProcessor(ctx, () => ctx.processor.startAddingPaymentMethod(call));
    return { url };
  },

  async "POST /vendors/me/payouts"({ ctx, caller }) {
    const known = (await findVendor(ctx, caller.id))?.payoutAccountId ?? null;
    const call = { vendorId: caller.id, accountId: known, returnUrl: returnUrlFor(ctx, caller.id) };
    const { accountId, url } = await askProcessor(ctx, () =>
      ctx.processor.startPayoutOnboarding(call),
    );
    await transact(ctx, async (tx) => {
      const vendor = await lockVendor(tx, caller.id);
      if (vendor.payoutAccountId === accountId) return;
      // Two first taps at once make two accounts; only the one that we keep may be filled in.
      if (vendor.payoutAccountId)
        throw conflict("already_started", "Payout set-up has just begun. Try again.");
      await saveVendor(tx, vendor, { payoutAccountId: accountId });
    });
    return { url };
  },

  "GET /payments/return/:userId": ({ ctx, params }) => welcomeBack(ctx, params.userId),
};
