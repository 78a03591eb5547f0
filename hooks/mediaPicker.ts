import { Linking } from "react-native";
import { counted } from "@/domain/wording";
import { pickMedia, type PickedFile, type PickOptions } from "@/services/pickMedia";
import { confirm } from "@/stores/dialog";
import { toast } from "@/stores/toast";

async function offerSettings(): Promise<void> {
  const agreed = await confirm({
    title: "Allow access to your photos",
    message:
      "Lineup uploads only what you choose. To pick photos and videos, allow access in Settings.",
    confirmLabel: "Open Settings",
    cancelLabel: "Not now",
  });
  if (agreed) await Linking.openSettings();
}

/** The files that the person chose, or none. Any reason for none has already been shown. */
export async function chooseMedia(options: PickOptions = {}): Promise<PickedFile[]> {
  const { limit = 1 } = options;
  const picked = await pickMedia(options).catch(() => {
    // A browser's picker gives nothing at all if one of the files is of another kind.
    const wanted = options.videos ? "a photo or video" : "a photo";
    toast(`Nothing was added: one file couldn’t be opened as ${wanted}.`, "error");
    return [];
  });
  if (picked === "denied") {
    await offerSettings();
    return [];
  }
  const usable = picked.filter(({ kind }) => options.videos || kind === "photo");
  if (usable.length < picked.length) toast("Choose a photo, not a video.", "error");
  if (usable.length > limit) toast(`There’s only room for ${counted(limit, "more file")}.`, "info");
  return usable.slice(0, limit);
}
