import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { FieldError, Icon, IconButton, ProgressBar, Text } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { useQueuedUploads } from "@/hooks/uploadQueue";
import { cancelUpload, retryUpload, type Upload } from "@/stores/uploads";

function stateText({ status, progress }: Upload): string {
  if (status === "waiting") return "Waiting";
  return progress < 1 ? `${Math.floor(progress * 100)}%` : "Finishing…";
}

function UploadRow({ upload }: { upload: Upload }) {
  const styles = useStyles();
  const { id, file, status, failure } = upload;
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.preview}>
        <Icon name={file.kind === "video" ? "film" : "image"} color="muted" />
        {file.kind === "photo" && !failure?.final && (
          <Image source={file.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.titles}>
          <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
            {file.name}
          </Text>
          {!failure && (
            <Text variant="small" color="muted">
              {stateText(upload)}
            </Text>
          )}
        </View>
        {failure ? (
          <FieldError message={failure.message} />
        ) : (
          <ProgressBar value={upload.progress} label={`Uploading ${file.name}`} />
        )}
      </View>
      {failure && !failure.final && (
        <IconButton
          variant="inset"
          icon="rotate-cw"
          label={`Retry ${file.name}`}
          onPress={() => retryUpload(id)}
        />
      )}
      <IconButton
        icon="x"
        label={`${failure ? "Dismiss" : "Cancel"} ${file.name}`}
        disabled={status === "attaching"}
        onPress={() => cancelUpload(id)}
      />
    </View>
  );
}

/** A row for each unfinished upload in the queue. Draws nothing when there are none. */
export function UploadList({ queue }: { queue: string }) {
  const styles = useStyles();
  const uploads = useQueuedUploads(queue);
  if (uploads.length === 0) return null;
  return (
    <View role="list" aria-label="Uploads" style={styles.list}>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  list: { gap: space.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  preview: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.sm,
    backgroundColor: palette.inset,
  },
  words: { flex: 1, gap: space.xs, marginLeft: space.xs },
  titles: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flex: 1 },
}));
