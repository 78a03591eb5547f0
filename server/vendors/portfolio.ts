import { and, eq, sql } from "drizzle-orm";
import { MAX_PORTFOLIO_ITEMS } from "@/domain/limits";
import type { PortfolioItem } from "@/domain/wire/vendors";
import { transact, type Tx } from "@/server/context";
import { only } from "@/server/db/database";
import { media } from "@/server/db/schema/media";
import { portfolioItems } from "@/server/db/schema/vendors";
import { done, type Handlers } from "@/server/http/handler";
import { conflict, notFound } from "@/server/http/refusals";
import { attachMedia, detachMedia } from "@/server/media/attach";
import { publicView, type Showable } from "@/server/media/links";
import { lockVendor, saveVendor } from "./store";

export interface Shown {
  item: Pick<PortfolioItem, "id" | "caption" | "order">;
  file: Showable;
}

export const toPortfolioItem = ({ item, file }: Shown): PortfolioItem => ({
  id: item.id,
  caption: item.caption,
  order: item.order,
  ...publicView(file),
});

/** In order. The vendor's lock keeps the list true until the transaction ends. */
export const portfolioOf = (tx: Tx, vendorId: string): Promise<Shown[]> =>
  tx.db
    .select({ item: portfolioItems, file: media })
    .from(portfolioItems)
    .innerJoin(media, eq(media.id, portfolioItems.mediaId))
    .where(eq(portfolioItems.vendorId, vendorId))
    .orderBy(portfolioItems.order);

export function findItem(portfolio: Shown[], id: string): Shown {
  const found = portfolio.find(({ item }) => item.id === id);
  if (!found) throw notFound("portfolio item");
  return found;
}

/** Numbers a vendor's items from 0, in this order. */
async function arrange(tx: Tx, vendorId: string, portfolio: Shown[]) {
  const ids = sql.param(portfolio.map(({ item }) => item.id));
  await tx.db
    .update(portfolioItems)
    .set({ order: sql`array_position(${ids}::uuid[], ${portfolioItems.id}) - 1` })
    .where(eq(portfolioItems.vendorId, vendorId));
}

/** Takes an item down, for its vendor or for an admin, and gives the vendor as they now are. */
export async function removePortfolioItem(tx: Tx, id: string, ownerId?: string) {
  const isItem = eq(portfolioItems.id, id);
  const [owned] = await tx.db
    .select({ vendorId: portfolioItems.vendorId })
    .from(portfolioItems)
    .where(and(isItem, ownerId ? eq(portfolioItems.vendorId, ownerId) : undefined));
  if (!owned) throw notFound("portfolio item");

  const vendor = await lockVendor(tx, owned.vendorId);
  const portfolio = await portfolioOf(tx, vendor.id);
  const removed = findItem(portfolio, id);
  const rest = portfolio.filter((each) => each !== removed);
  await tx.db.delete(portfolioItems).where(isItem);
  await arrange(tx, vendor.id, rest);
  await detachMedia(tx, [removed.file.id], "portfolio");
  const wasCover = vendor.coverMediaId === removed.file.id;
  return saveVendor(tx, vendor, {
    portfolioCount: rest.length,
    coverMediaId: wasCover ? (rest[0]?.file.id ?? null) : vendor.coverMediaId,
  });
}

export const portfolioHandlers: Handlers = {
  "POST /vendors/me/portfolio": ({ ctx, caller, body: { mediaId, caption } }) =>
    transact(ctx, async (tx) => {
      const vendor = await lockVendor(tx, caller.id);
      const portfolio = await portfolioOf(tx, vendor.id);
      // A retry after a lost reply adds nothing twice.
      const added = portfolio.find(({ file }) => file.id === mediaId);
      if (added) return toPortfolioItem(added);
      if (portfolio.length >= MAX_PORTFOLIO_ITEMS) {
        throw conflict(
          "portfolio_full",
          `A portfolio holds up to ${MAX_PORTFOLIO_ITEMS} items. Delete one to make room.`,
        );
      }

      const file = await attachMedia(tx, mediaId, vendor.id, "portfolio");
      const row = { vendorId: vendor.id, mediaId, caption, order: portfolio.length };
      const item = only(await tx.db.insert(portfolioItems).values(row).returning());
      await saveVendor(tx, vendor, {
        portfolioCount: portfolio.length + 1,
        coverMediaId: vendor.coverMediaId ?? mediaId,
      });
      return toPortfolioItem({ item, file });
    }),

  "PATCH /vendors/me/portfolio/:id": ({ ctx, caller, params: { id }, body: { caption, order } }) =>
    transact(ctx, async (tx) => {
      await lockVendor(tx, caller.id);
      const portfolio = await portfolioOf(tx, caller.id);
      const changed = findItem(portfolio, id);
      if (caption !== undefined) {
        await tx.db
          .update(portfolioItems)
          .set({ caption: caption || null })
          .where(eq(portfolioItems.id, id));
      }
      if (order !== undefined) {
        const others = portfolio.filter((each) => each !== changed);
        await arrange(tx, caller.id, [...others.slice(0, order), changed, ...others.slice(order)]);
      }
      tx.changed([caller.id], "vendors");
      return toPortfolioItem(findItem(await portfolioOf(tx, caller.id), id));
    }),

  async "DELETE /vendors/me/portfolio/:id"({ ctx, caller, params }) {
    await transact(ctx, (tx) => removePortfolioItem(tx, params.id, caller.id));
    return done;
  },
};
