import { and, eq, isNull, sql } from "drizzle-orm";
import type { Response } from "express";
import { downloadName, type MediaKind } from "@/domain/media";
import { DAY } from "@/domain/time";
import { prepared } from "@/server/db/database";
import { deliveredMedia } from "@/server/db/schema/bookings";
import { media } from "@/server/db/schema/media";
import type { Call } from "@/server/http/handler";
import { notFound, Refusal } from "@/server/http/refusals";
import { itemFolder } from "./folders";
import { fileNames, VIDEO_DOWNLOAD } from "./layout";
import { timeLeft } from "./links";

const { thumb, display, full, video, unconverted } = fileNames;
const linkable: Record<MediaKind, string[]> = {
  photo: [thumb, display, full],
  video: [thumb, display, video, unconverted, VIDEO_DOWNLOAD],
};

// Read on every request, so that a removed file stops being served at once, on every server.
const findServed = prepared((db) =>
  db
    .select({ kind: media.kind, publicUses: media.publicUses, unconverted: media.unconverted })
    .from(media)
    .where(and(eq(media.id, sql.placeholder("id")), isNull(media.removedAt)))
    .prepare("served_media"),
);

const findDelivery = prepared((db) =>
  db
    .select({ id: deliveredMedia.id })
    .from(deliveredMedia)
    .where(eq(deliveredMedia.id, sql.placeholder("id")))
    .prepare("standing_delivery"),
);

async function send(res: Response, root: string, name: string, headers: Record<string, string>) {
  const error = await new Promise<Error | undefined>((resolve) =>
    res.sendFile(name, { root, headers, cacheControl: false }, resolve),
  );
  if (!error) return;
  // Players hang up in mid-file all the time.
  if (res.headersSent || res.destroyed) return void res.destroy();

  for (const header of Object.keys(headers)) res.removeHeader(header);
  res.setHeader("Cache-Control", "no-store");
  const status = "status" in error ? error.status : 500;
  if (status === 404) throw notFound("file");
  if (status === 412) throw new Refusal(412, "file_changed", "That file has changed.");
  if (status === 416) throw new Refusal(416, "bad_range", "That range is outside the file.");
  throw error;
}

export async function serveFile({ ctx, params, query, res }: Call<"GET /media/:id/:file">) {
  const { id, file } = params;
  const [item] = await findServed(ctx.db).execute({ id });
  const isPublic = item !== undefined && item.publicUses > 0;
  const life = isPublic ? DAY : timeLeft(ctx, id, query);
  if (!item || life === 0 || !linkable[item.kind].includes(file)) throw notFound("file");
  if (!isPublic && query.delivery) {
    const [standing] = await findDelivery(ctx.db).execute({ id: query.delivery });
    if (!standing) throw notFound("file");
  }

  res.setHeader("Cross-Origin-Resource-Policy", "cross-origin");
  // A redirect, so that the bytes at one address never change under a player or a cache.
  if (file === video && item.unconverted) {
    const search = isPublic ? "" : `?${new URLSearchParams(query)}`;
    return res.redirect(307, `/media/${id}/${unconverted}${search}`);
  }

  const maxAge = item.unconverted && file === VIDEO_DOWNLOAD ? 0 : Math.floor(life / 1000);
  const stored = file !== VIDEO_DOWNLOAD ? file : item.unconverted ? unconverted : video;
  await send(res, itemFolder(ctx.settings.dataDir, id), stored, {
    "Cache-Control": `${isPublic ? "public" : "private"}, max-age=${maxAge}`,
    ...((file === full || file === VIDEO_DOWNLOAD) && {
      "Content-Disposition": `attachment; filename="${downloadName(id, item.kind)}"`,
    }),
  });
}
