import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { CODE_LIFE_MIN } from "@/domain/limits";
import { MINUTE } from "@/domain/time";

const KEY = "lineup.awaitedCode";

/** Where a sign-in code was sent. It is saved, as a phone may close the app while mail is read. */
export const useAwaitedCode = create<{ email: string | null }>(() => ({ email: null }));

// Storage can be full or blocked. The wait then lasts until the app closes.
const ignore = () => undefined;

export function awaitCode(email: string) {
  useAwaitedCode.setState({ email });
  const until = Date.now() + CODE_LIFE_MIN * MINUTE;
  AsyncStorage.setItem(KEY, JSON.stringify({ email, until })).catch(ignore);
}

export function stopAwaitingCode() {
  useAwaitedCode.setState({ email: null });
  AsyncStorage.removeItem(KEY).catch(ignore);
}

export const restoreAwaitedCode = () =>
  AsyncStorage.getItem(KEY)
    .then((saved) => {
      if (!saved) return;
      const { email, until } = JSON.parse(saved);
      if (Date.now() < until) useAwaitedCode.setState({ email });
      else stopAwaitingCode();
    })
    .catch(ignore);
