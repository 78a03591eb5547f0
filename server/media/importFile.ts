import { mkdir, rename } from "node:fs/promises";
import path from "node:path";
import { lockUser } from "@/server/auth/people";
import { type Context, transact } from "@/server/context";
import { only } from "@/server/db/database";
import { media, type MediaRow } from "@/server/db/schema/media";
import { requireAllowance } from "./allowance";
import { queueConversion } from "./conversion";
import { bytesIn, itemFolder, withScratch } from "./folders";
import { processFile } from "./processing";

/** Checks, processes and stores a file as its owner's unattached upload. `file` is left as it is. */
export function importFile(ctx: Context, ownerId: string, file: string): Promise<MediaRow> {
  const { dataDir } = ctx.settings;
  return withScratch(dataDir, async (scratch) => {
    const made = path.join(scratch, "item");
    await mkdir(made);
    const { needsConversion, ...measured } = await processFile(path.resolve(file), made);
    const bytes = await bytesIn(made);

    // The row goes first: after a crash here, the sweep finds a row but would never find a folder.
    const row = await transact(ctx, async (tx) => {
      // An upload can take minutes, in which others may have arrived or the account have gone.
      await lockUser(tx, ownerId);
      await requireAllowance(tx.db, ownerId, tx.now);
      const facts = { ownerId, bytes, createdAt: tx.now, unconverted: needsConversion };
      return only(
        await tx.db
          .insert(media)
          .values({ ...measured, ...facts })
          .returning(),
      );
    });
    const folder = itemFolder(dataDir, row.id);
    await mkdir(path.dirname(folder), { recursive: true });
    await rename(made, folder);
    if (needsConversion) await queueConversion(ctx.db, row.id);
    return row;
  });
}
