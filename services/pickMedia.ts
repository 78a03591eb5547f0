import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
} from "expo-image-picker";
import type { MediaMeasures } from "@/domain/media";

export interface PickedFile extends MediaMeasures {
  uri: string;
  name: string;
  /** Only in a browser, where `uri` can be shown but not uploaded. */
  blob?: Blob;
}

export interface PickOptions {
  /** Offers videos as well as photos. */
  videos?: boolean;
  /** How many may be chosen. A browser can't enforce more than "one" or "several". */
  limit?: number;
}

function toPickedFile(asset: ImagePickerAsset): PickedFile {
  const kind = asset.type === "video" ? "video" : "photo";
  // Browsers measure in seconds and phones in milliseconds. A browser's own recording has no length.
  const durationMs = (asset.duration ?? 0) * (asset.file ? 1000 : 1);
  return {
    kind,
    uri: asset.uri,
    name: asset.fileName ?? (kind === "video" ? "Video" : "Photo"),
    blob: asset.file,
    bytes: asset.fileSize,
    pixels: asset.width * asset.height,
    durationMs: Number.isFinite(durationMs) ? durationMs : undefined,
  };
}

/** Opens the system's picker, asking for permission the first time. Empty if cancelled. */
export async function pickMedia(options: PickOptions): Promise<PickedFile[] | "denied"> {
  const { videos = false, limit = 1 } = options;
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: videos ? ["images", "videos"] : ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // iOS would otherwise hand over HEIC and HEVC, and nothing that is only in iCloud.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    videoExportPreset: VideoExportPreset.HighestQuality,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(toPickedFile);
}
