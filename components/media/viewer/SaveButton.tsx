import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { Platform, View } from "react-native";
import type { MediaItem } from "@/components/media/item";
import { IconButton, Spinner, Text } from "@/components/ui";
import { size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { saveMedia } from "@/services/saveMedia";

const look =
  Platform.OS === "web"
    ? ({ icon: "download", label: "Download at full size" } as const)
    : ({ icon: "share", label: "Save or share at full size" } as const);

export function SaveButton({ item }: { item: MediaItem }) {
  const styles = useStyles();
  const download = useRef<AbortController>(undefined);
  const save = useMutation({
    mutationFn: () => saveMedia(item, (download.current = new AbortController()).signal),
  });
  useEffect(() => () => download.current?.abort(), []);

  return (
    <View style={styles.row}>
      {save.isError && (
        <Text role="alert" variant="small" color="onPhoto">
          Couldn’t save
        </Text>
      )}
      {save.isPending ? (
        <Spinner color="onPhoto" aria-label="Downloading" style={styles.spinner} />
      ) : (
        <IconButton variant="overlay" {...look} onPress={() => save.mutate()} />
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  spinner: { width: size.target, height: size.target },
}));
