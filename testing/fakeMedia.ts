// Stand-ins for the picker, the file system and the video player, and the means to drive them.
import type { UploadOptions } from "expo-file-system";
import type { ImagePickerAsset } from "expo-image-picker";
import { useMemo } from "react";
import { View } from "react-native";
import type { MediaView } from "@/domain/wire/media";

export const testMedia = (mediaId: string, kind: MediaView["kind"] = "photo"): MediaView => ({
  mediaId,
  kind,
  url: `/media/${mediaId}/display`,
  thumbUrl: `/media/${mediaId}/thumb`,
  fullUrl: `/media/${mediaId}/full`,
  placeholder: "VtYC9KZ/hXmId4h3iIh/d/h3hw==",
  width: 1600,
  height: 900,
  durationMs: kind === "video" ? 65_000 : null,
});

const fileName = (uri: string) => uri.slice(uri.lastIndexOf("/") + 1);
const kindOf = (name: string) => (name.endsWith(".mp4") ? "video" : "photo");

const acceptUpload = async (uri: string, _options: UploadOptions) => ({
  status: 200,
  body: JSON.stringify(testMedia(fileName(uri), kindOf(uri))),
});

function newPlayer(source: string | null) {
  const listeners = new Map<string, (event: object) => void>();
  const emit = (name: string, event: object) => listeners.get(name)?.(event);
  return {
    source,
    emit,
    status: "readyToPlay",
    currentTime: 0,
    playbackRate: 1,
    muted: false,
    play: () => emit("playingChange", { isPlaying: true }),
    pause: () => emit("playingChange", { isPlaying: false }),
    replaceAsync: jest.fn(async () => emit("statusChange", { status: "readyToPlay" })),
    addListener(name: string, listener: (event: object) => void) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  };
}

export const fakeMedia = {
  /** Answers each upload. By default it succeeds, with the file's name as the media id. */
  upload: jest.fn(acceptUpload),
  download: jest.fn(),
  /** The player that was made last. */
  player: newPlayer(null),

  /** What the picker gives next. A name that ends in `.mp4` is a video. */
  willPick(...files: (string | (Partial<ImagePickerAsset> & { fileName: string }))[]) {
    const assets = files.map((file) => {
      const asset = typeof file === "string" ? { fileName: file } : file;
      const type = kindOf(asset.fileName) === "video" ? "video" : "image";
      const uri = `file:///picked/${asset.fileName}`;
      return { uri, type, width: 1600, height: 900, fileSize: 1000, ...asset };
    });
    picker.launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  },

  willDenyAccess() {
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  },
};

export const picker = {
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null as object[] | null })),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
  VideoExportPreset: { HighestQuality: 3 },
};

export const fileSystem = {
  Paths: { cache: "file:///cache", document: "file:///documents" },
  UploadType: { MULTIPART: 1 },
  File: class {
    static downloadFileAsync = fakeMedia.download;
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    upload = (_url: string, options: UploadOptions) => fakeMedia.upload(this.uri, options);
  },
};

const startPlayer = (source: string | null) => (fakeMedia.player = newPlayer(source));

export const video = {
  VideoView: View,
  useVideoPlayer: (source: string | null) => useMemo(() => startPlayer(source), [source]),
};
