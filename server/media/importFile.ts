import { mkdir, rename } from "node:fs/promises";
import path from "node:path";
import { only, type Db } from "@/server/db/database";
import { media, type MediaRow } from "@/server/db/schema/media";
import { queueConversion } from "./conversion";
import { itemFolder, withScratch } from "./folders";
import { processFile } from "./processing";

/** Checks, processes and stores a file as its owner's unattached upload. `file` is left as it is. */
export function importFile(
  { db, dataDir, now }: { db: Db; dataDir: string; now: number },
  ownerId: string,
  file: string,
): Promise<MediaRow> {
  return withScratch(dataDir, async (scratch) => {
    const made = path.join(scratch, "item");
    await mkdir(made);
    const { needsConversion, ...measured } = await processFile(path.resolve(file), made);

    // The row goes first: after a crash here, the sweep finds a row but would never find a folder.
    const row = only(
      await db
        .insert(media)
        .values({
          ...measured,
          ownerId,
          createdAt: now,
          unconverted: needsConversion,
        })
        .returning(),
    );
    const folder = itemFolder(dataDir, row.id);
    await mkdir(path.dirname(folder), { recursive: true });
    await rename(made, folder);
    if (needsConversion) await queueConversion(db, row.id);
    return row;
  });
}
