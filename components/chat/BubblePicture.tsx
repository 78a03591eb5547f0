import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";
import { Picture } from "@/components/media/Picture";
import { ProgressBar } from "@/components/ui";
import { space } from "@/constants/theme";
import type { MediaView } from "@/domain/wire/media";
import { makeStyles } from "@/hooks/theme";
import type { Outgoing } from "@/services/chat/outbox";

export const PICTURE_WIDTH = 230;

/** Very tall and very wide pictures are cropped here, and whole in the viewer. */
const frameFor = ({ width, height }: { width: number; height: number }) => ({
  width: PICTURE_WIDTH,
  height: Math.round(PICTURE_WIDTH * Math.min(1.3, Math.max(0.5, height / width))),
});

export const SentPicture = ({ media }: { media: MediaView }) => (
  <Picture media={media} size="display" style={frameFor(media)} />
);

export function UnsentPicture({ message }: { message: Outgoing }) {
  const styles = useStyles();
  const [shape, setShape] = useState({ width: 4, height: 3 });
  return (
    <View style={[styles.frame, frameFor(shape)]}>
      <Image
        source={message.file?.uri}
        accessibilityLabel=""
        onLoad={({ source }) => setShape(source)}
        style={styles.preview}
      />
      {message.progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar value={message.progress} label="Uploading photo" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: { backgroundColor: palette.inset },
  preview: { flex: 1, opacity: 0.6 },
  progress: { position: "absolute", left: space.md, right: space.md, bottom: space.md },
}));
