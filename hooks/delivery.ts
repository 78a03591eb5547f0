import { api } from "@/services/api";
import { refetchTopics } from "@/services/queryClient";
import { useUploadQueue } from "./uploadQueue";

/** The vendor's uploads to one booking. */
export function useDelivery(id: string) {
  return useUploadQueue(`booking/${id}`, async ({ mediaId }) => {
    await api("POST /bookings/:id/media", { params: { id }, body: { mediaId } });
    await refetchTopics(["bookings"]);
  });
}
