import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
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
  });

export const useEraseReview = () =>
  useWrite((id: string) => api("DELETE /reviews/:id/comment", { params: { id } }), {
    topics: ["vendors", "bookings"],
  });
