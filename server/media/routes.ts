import type { MediaRefusal } from "@/domain/media";
import type { Call, Handlers } from "@/server/http/handler";
import { Refusal } from "@/server/http/refusals";
import { inUploadTurn, requireAllowance } from "./allowance";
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

async function store({ ctx, caller, req, res }: Call<"POST /media">) {
  await requireAllowance(ctx.db, caller.id, ctx.clock.now());
  return withScratch(ctx.settings.dataDir, async (scratch) =>
    importFile(ctx, caller.id, await receiveFile(req, res, scratch)),
  );
}

export const mediaHandlers: Handlers = {
  async "POST /media"(call) {
    const { ctx, caller } = call;
    await ctx.limit("uploads", caller.id);
    try {
      return signedView(ctx, await inUploadTurn(caller.id, () => store(call)));
    } catch (error) {
      if (!(error instanceof MediaRefused)) throw error;
      ctx.log.info({ refusal: error.refusal, cause: error.cause }, "an upload was refused");
      throw new Refusal(statuses[error.refusal], error.refusal, error.message);
    }
  },

  "GET /media/:id/:file": serveFile,
};
