import { useQuery } from "@tanstack/react-query";
import { HOUR } from "@/domain/time";
import { api } from "@/services/api";

/** The server's mode and support address, once they are known. */
export const useHealth = () =>
  useQuery({
    queryKey: ["health"],
    queryFn: () => api("GET /health"),
    staleTime: HOUR,
    meta: { persist: true },
  }).data;
