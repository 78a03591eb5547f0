import { api } from "@/services/api";
import { startSession } from "@/stores/session";
import { useWrite } from "./query";

export const useRequestCode = () =>
  useWrite((email: string) => api("POST /auth/request", { body: { email } }), {
    inlineError: true,
  });

export const useVerifyCode = () =>
  useWrite((body: { email: string; code: string }) => api("POST /auth/verify", { body }), {
    inlineError: true,
    onSuccess: ({ token, user }) => startSession(token, user),
  });
