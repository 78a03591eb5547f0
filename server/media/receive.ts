import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { mediaLimits, mediaLimitsHint } from "@/domain/media";
import { badField, Refusal } from "@/server/http/refusals";

const FORM_OVERHEAD_BYTES = 100_000;
const limits = { fileSize: mediaLimits.videoBytes, files: 1, fields: 10, fieldSize: 1000 };

const tooLarge = () => new Refusal(413, "too_large", `That file is too large. ${mediaLimitsHint}`);
const noFile = () => badField("file", 'Send one file, in a multipart field named "file".');

/** Streams the request's file into `folder`, and gives its path. */
export async function receiveFile(req: Request, res: Response, folder: string): Promise<string> {
  if (Number(req.headers["content-length"]) > limits.fileSize + FORM_OVERHEAD_BYTES) {
    throw tooLarge();
  }
  // A request that ended before multer listens would leave it waiting for ever.
  if (req.destroyed) throw noFile();

  try {
    await promisify(multer({ dest: folder, limits }).single("file"))(req, res);
  } catch (error) {
    if (error instanceof multer.MulterError) {
      throw error.code === "LIMIT_FILE_SIZE" ? tooLarge() : noFile();
    }
    const isDiskFault = error instanceof Error && "syscall" in error && !req.readableAborted;
    if (isDiskFault) throw error;
    throw new Refusal(400, "incomplete_upload", "The upload was cut short. Try again.");
  }
  if (!req.file) throw noFile();
  return req.file.path;
}
