import { api } from "@/services/api";
import { refetchTopics } from "@/services/queryClient";
import { ApiError } from "@/utils/errors";
import { useWrite } from "./query";
import { useUploadQueue } from "./uploadQueue";

/** The vendor's uploads to one booking. */
export function useDelivery(id: string) {
  return useUploadQueue(`booking/${id}`, async ({ mediaId }) => {
    await api("POST /bookings/:id/media", { params: { id }, body: { mediaId } }).catch((error) => {
      // The first try worked, and only its reply was lost.
      if (!(error instanceof ApiError && error.code === "already_delivered")) throw error;
    });
    await refetchTopics(["bookings"]);
  });
}

/** For a dialog, which shows the failure itself. */
export const useWithdrawDelivered = (id: string) =>
  useWrite(
    (itemId: string) => api("DELETE /bookings/:id/media/:itemId", { params: { id, itemId } }),
    { inlineError: true, topics: ["bookings"] },
  );
