import type { MediaRefusal } from "@/domain/media";
import type { Handlers } from "@/server/http/handler";
import { Refusal } from "@/server/http/refusals";
import { withScratch } from "./folders";
import { importFile } from "./importFile";
import { signedView } from "./links";
import { receiveFile } from "./receive";
import { MediaRefused } from "./refusal";
import { serveFile } from "./serve";

const statuses: Record<MediaRefusal, number> = {
  empty_file: 415,
  unsupported_media: 415,
  unsupported_codec: 415,
  broken_media: 415,
  photo_too_large: 413,
  too_many_pixels: 413,
  video_too_large: 413,
  video_too_long: 413,
};

export const mediaHandlers: Handlers = {
  async "POST /media"({ ctx, caller, req, res }) {
    const { db, clock, settings, log } = ctx;
    const { dataDir } = settings;
    await ctx.limit("uploads", caller.id);
    try {
      return await withScratch(dataDir, async (scratch) => {
        const file = await receiveFile(req, res, scratch);
        return signedView(
          ctx,
          await importFile({ db, dataDir, now: clock.now() }, caller.id, file),
        );
      });
    } catch (error) {
      if (!(error instanceof MediaRefused)) throw error;
      log.info({ refusal: error.refusal, cause: error.cause }, "an upload was refused");
      throw new Refusal(statuses[error.refusal], error.refusal, error.message);
    }
  },

  "GET /media/:id/:file": serveFile,
};
