import { brokenMediaLimit, mediaRefusals } from "@/domain/media";
import type { MediaView } from "@/domain/wire/media";
import { ApiError } from "@/utils/errors";
import { authHeaders, currentToken, noReply, refusal } from "./api";
import type { PickedFile } from "./pickMedia";
import { sendFile, type SendOptions } from "./sendFile";
import { serverUrl } from "./serverUrl";

/** Why the server would refuse this file, or undefined. */
export function fileProblem(file: PickedFile): string | undefined {
  const broken = brokenMediaLimit(file);
  return broken ? mediaRefusals[broken] : undefined;
}

/** Checks the limits, then uploads. Throws an ApiError, with status 0 if cut off or cancelled. */
export async function uploadMedia(
  file: PickedFile,
  options: Omit<SendOptions, "headers"> = {},
): Promise<MediaView> {
  const problem = fileProblem(file);
  if (problem) throw new ApiError(413, "past_limit", problem);

  const token = currentToken();
  const sending = sendFile(serverUrl("/media"), file, { ...options, headers: authHeaders() });
  const { status, body } = await sending.catch(() => {
    throw noReply();
  });
  if (status >= 300) throw refusal(status, body, token);
  return JSON.parse(body);
}
