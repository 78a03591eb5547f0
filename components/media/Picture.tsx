import { Image, type ImageProps } from "expo-image";
import { useState } from "react";
import type { MediaView } from "@/domain/wire/media";
import { usePalette } from "@/hooks/theme";
import { serverUrl } from "@/services/serverUrl";

interface Props extends Pick<ImageProps, "style" | "contentFit" | "priority" | "onError"> {
  media: Pick<MediaView, "mediaId" | "thumbUrl"> & Partial<MediaView>;
  /** `display` fills a screen. For a video, either size is its poster. */
  size?: "thumb" | "display";
  /** What a screen reader says. Without it the picture is decorative. */
  label?: string;
}

/** Fades in from a blurred placeholder. Its size comes from `style`, so nothing jumps. */
export function Picture({ media, size = "thumb", label = "", style, onError, ...rest }: Props) {
  const palette = usePalette();
  const large = media.kind === "video" ? media.posterUrl : media.url;
  const latest = (size === "display" && large) || media.thumbUrl;
  const cacheKey = `${media.mediaId}/${size}`;

  // A private link is signed anew on every read. Keep the one that loaded, or a browser refetches.
  const [loaded, setLoaded] = useState<{ cacheKey: string; link: string }>();
  const link = loaded?.cacheKey === cacheKey ? loaded.link : latest;

  return (
    <Image
      source={{ uri: serverUrl(link), cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      placeholder={media.placeholder ? { thumbhash: media.placeholder } : undefined}
      placeholderContentFit="cover"
      contentFit="cover"
      transition={200}
      draggable={false}
      accessible={label !== ""}
      accessibilityLabel={label}
      onLoad={() => setLoaded({ cacheKey, link })}
      onError={onError}
      style={[{ backgroundColor: palette.inset }, style]}
      {...rest}
    />
  );
}
