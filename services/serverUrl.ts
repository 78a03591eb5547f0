import Constants from "expo-constants";
import { Platform } from "react-native";

function findServer() {
  if (Platform.OS === "web") return window.location.origin;
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, "");
  // In development the server runs on the machine that the phone loaded the app from.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "127.0.0.1";
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export const serverOrigin = findServer();

/** Resolves a URL that is relative to the server, and leaves any other as it is. */
export const serverUrl = (url: string) => (url.startsWith("/") ? serverOrigin + url : url);
