import { Platform, Share } from "react-native";

/** Opens the share sheet. Android reads only `message`; iOS previews a `url`. */
export async function shareLink(title: string, url: string): Promise<"shared" | "copied"> {
  await Share.share(Platform.OS === "ios" ? { title, url } : { title, message: `${title} ${url}` });
  return "shared";
}
