import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { User } from "@/domain/wire/account";
import { api, configureApi } from "@/services/api";
import { queryClient } from "@/services/queryClient";
import { persistQueries } from "@/services/queryPersistence";
import { forgetToken, readToken, saveToken } from "@/services/tokenStorage";
import { eraseUserStorage } from "@/services/userStorage";
import { restoreAwaitedCode, stopAwaitingCode } from "./awaitedCode";
import { dismissDialog } from "./dialog";

interface Session {
  /** False until the saved sign-in, if there is one, has been read. */
  ready: boolean;
  token: string | null;
  user: User | null;
  /** Why the last sign-in ended. */
  ended: "signedOut" | "expired" | null;
}

const USER_KEY = "lineup.me";

export const useSession = create<Session>(() => ({
  ready: false,
  token: null,
  user: null,
  ended: null,
}));

const cleanUps = new Set<() => unknown>([dismissDialog]);
const restorers = new Set<(user: User) => unknown>();
let stopPersisting: (() => void) | undefined;

/** Registers work to do whenever a sign-in ends. Returns the function that unregisters it. */
export function onSignOut(cleanUp: () => unknown) {
  cleanUps.add(cleanUp);
  return () => void cleanUps.delete(cleanUp);
}

/** Registers saved state to read back before a signed-in person's first screen is drawn. */
export const onSignIn = (restore: (user: User) => unknown) => void restorers.add(restore);

// Storage can be full or blocked. The sign-in then lasts until the app closes.
const bestEffort = (...work: unknown[]) => Promise.allSettled(work);

async function begin(token: string, user: User) {
  stopPersisting = await persistQueries(user.id);
  await bestEffort(...[...restorers].map(async (restore) => restore(user)));
  useSession.setState({ ready: true, token, user, ended: null });
}

export async function restoreSession() {
  try {
    const [token, saved] = await Promise.all([readToken(), AsyncStorage.getItem(USER_KEY)]);
    if (token && saved) await begin(token, JSON.parse(saved));
    else await restoreAwaitedCode();
  } catch {
    // What cannot be read counts as signed out.
  }
  useSession.setState({ ready: true });
}

export async function startSession(token: string, user: User) {
  await bestEffort(saveToken(token), AsyncStorage.setItem(USER_KEY, JSON.stringify(user)));
  await begin(token, user);
  stopAwaitingCode();
}

export function setUser(user: User) {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  void bestEffort(AsyncStorage.setItem(USER_KEY, JSON.stringify(user)));
}

/** Forgets the person on this device, without telling the server. */
export async function endSession(ended: NonNullable<Session["ended"]> = "signedOut") {
  stopPersisting?.();
  useSession.setState({ token: null, user: null, ended });
  queryClient.clear();
  await bestEffort(...[...cleanUps].map(async (cleanUp) => cleanUp()));
  await bestEffort(forgetToken(), AsyncStorage.removeItem(USER_KEY), eraseUserStorage());
}

/** Works offline too, in which case the token is only forgotten and not revoked. */
export async function signOut() {
  await bestEffort(api("POST /auth/logout"), endSession());
}

configureApi({
  getToken: () => useSession.getState().token,
  onUnauthorized: () => void endSession("expired"),
});
