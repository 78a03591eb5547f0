import type { RouteInput } from "@/domain/wire";
import { api } from "@/services/api";
import { refetchTopics } from "@/services/queryClient";
import { useWrite } from "./query";
import { useUploadQueue } from "./uploadQueue";

export const usePortfolioUploads = () =>
  useUploadQueue("portfolio", async ({ mediaId }) => {
    await api("POST /vendors/me/portfolio", { body: { mediaId } });
    await refetchTopics(["vendors"]);
  });

type ItemChanges = RouteInput<"PATCH /vendors/me/portfolio/:id">["body"] & { id: string };

export const useChangeItem = ({ inlineError = false } = {}) =>
  useWrite(
    ({ id, ...body }: ItemChanges) =>
      api("PATCH /vendors/me/portfolio/:id", { params: { id }, body }),
    { topics: ["vendors"], inlineError },
  );

export const useDeleteItem = () =>
  useWrite((id: string) => api("DELETE /vendors/me/portfolio/:id", { params: { id } }), {
    topics: ["vendors"],
    inlineError: true,
  });
