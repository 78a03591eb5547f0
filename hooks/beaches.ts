import { useQuery } from "@tanstack/react-query";
import { MINUTE } from "@/domain/time";
import { api } from "@/services/api";

/** Every beach, north to south. Keyed under vendors, because each carries its vendor count. */
export const useBeaches = () =>
  useQuery({
    queryKey: ["vendors", "beaches"],
    queryFn: async () => (await api("GET /beaches")).items,
    staleTime: MINUTE,
    meta: { persist: true },
  });
