import { useQuery } from "@tanstack/react-query";
import { openBrowserAsync } from "expo-web-browser";
import type { LocalDate } from "@/domain/time";
import type { WeeklyWindow } from "@/domain/weeklyHours";
import type { RouteInput } from "@/domain/wire";
import type { OwnProfile } from "@/domain/wire/vendors";
import { api } from "@/services/api";
import { queryClient } from "@/services/queryClient";
import { serverUrl } from "@/services/serverUrl";
import { useWrite } from "./query";

const queryKey = ["vendors", "me"];

/** The signed-in vendor's profile, with their approval, settings and what they still lack. */
export const useOwnProfile = () =>
  useQuery({ queryKey, queryFn: () => api("GET /vendors/me"), meta: { persist: true } });

const useProfileWrite = <Input = void>(
  write: (input: Input) => Promise<OwnProfile>,
  inlineError = false,
) =>
  useWrite(write, {
    inlineError,
    topics: ["vendors"],
    onSuccess: (profile) => queryClient.setQueryData(queryKey, profile),
  });

export type ProfileChanges = NonNullable<RouteInput<"PATCH /vendors/me">["body"]>;

export const useUpdateProfile = ({ inlineError = false } = {}) =>
  useProfileWrite((body: ProfileChanges) => api("PATCH /vendors/me", { body }), inlineError);

export const useApplyAgain = () => useProfileWrite(() => api("POST /vendors/me/apply"));

export const useSaveHours = ({ inlineError = false } = {}) =>
  useProfileWrite(
    (rules: WeeklyWindow[]) => api("PUT /vendors/me/availability", { body: { rules } }),
    inlineError,
  );

export const useSetBlackout = () =>
  useProfileWrite(({ date, off }: { date: LocalDate; off: boolean }) =>
    api(`${off ? "PUT" : "DELETE"} /vendors/me/blackouts/:date`, { params: { date } }),
  );

/** iOS refetches when the page closes; Android and browsers, when the app is in front again. */
export const useConnectPayouts = () =>
  useWrite(
    async () => {
      const page = serverUrl((await api("POST /vendors/me/payouts")).url);
      await openBrowserAsync(page);
      return page;
    },
    { topics: ["vendors"] },
  );
