import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import type { RouteInput } from "@/domain/wire";
import { api } from "@/services/api";
import { queryClient } from "@/services/queryClient";
import { setUser, useSession } from "@/stores/session";
import { useWrite } from "./query";

const meKey = ["me", "user"];

/** The signed-in user, for every screen but Sign in. */
export function useMe() {
  const user = useSession((session) => session.user);
  if (!user) throw new Error("useMe needs a signed-in user");
  return user;
}

/** Keeps the session's user in step with the server. */
export function useFreshUser() {
  const { data } = useQuery({ queryKey: meKey, queryFn: () => api("GET /me") });
  useEffect(() => {
    if (data) setUser(data);
  }, [data]);
}

export type UserChanges = NonNullable<RouteInput<"PATCH /me">["body"]>;

export const useUpdateMe = ({ inlineError = false } = {}) =>
  useWrite((body: UserChanges) => api("PATCH /me", { body }), {
    inlineError,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: meKey });
      queryClient.setQueryData(meKey, user);
      setUser(user);
    },
  });
