import { useQuery } from "@tanstack/react-query";
import type { Person } from "@/domain/wire/common";
import { api } from "@/services/api";
import { serverUrl } from "@/services/serverUrl";
import { shareLink } from "@/services/shareLink";
import { toast } from "@/stores/toast";
import { usePagedQuery, useWrite } from "./query";

export const useVendorProfile = (id: string) =>
  useQuery({
    queryKey: ["vendors", "profile", id],
    queryFn: () => api("GET /vendors/:id", { params: { id } }),
    meta: { persist: true },
  });

export const useReviews = (id: string) =>
  usePagedQuery({
    queryKey: ["vendors", "reviews", id],
    fetchPage: (cursor) => api("GET /vendors/:id/reviews", { params: { id }, query: { cursor } }),
    persist: true,
  });

export const useEraseReview = () =>
  useWrite((id: string) => api("DELETE /reviews/:id/comment", { params: { id } }), {
    topics: ["vendors", "bookings"],
    inlineError: true,
  });

export async function shareProfile({ id, displayName }: Person) {
  const link = serverUrl(`/vendor/${id}`);
  try {
    if ((await shareLink(`${displayName} on Lineup`, link)) === "copied") toast("Link copied");
  } catch {
    toast(`That couldn't be shared. The link is ${link}`, "error");
  }
}
