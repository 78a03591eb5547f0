/** The files in one item's folder. None of them holds the upload's metadata. */
export const fileNames = {
  thumb: "thumb.jpg",
  /** A photo at screen size, or a video's poster. */
  display: "display.jpg",
  full: "full.jpg",
  video: "video.mp4",
  /** A video in the codec that it came in, served until `video` has been made from it. */
  unconverted: "unconverted.mp4",
} as const;

/** Not a file of its own: the video, sent as an attachment. */
export const VIDEO_DOWNLOAD = "full.mp4";
