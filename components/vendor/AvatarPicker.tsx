import { View } from "react-native";
import { Avatar, Button, Icon, Spinner, Tap } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { chooseMedia } from "@/hooks/mediaPicker";
import { useWrite } from "@/hooks/query";
import { useMe, useUpdateMe } from "@/hooks/session";
import { makeStyles } from "@/hooks/theme";
import type { PickedFile } from "@/services/pickMedia";
import { uploadMedia } from "@/services/uploadMedia";

/** The signed-in user's picture. A change is saved at once. */
export function AvatarPicker() {
  const styles = useStyles();
  const { displayName, avatarUrl } = useMe();
  const updateMe = useUpdateMe({ inlineError: true });
  const change = useWrite(async (file: PickedFile | null) =>
    updateMe.mutateAsync({ avatarMediaId: file && (await uploadMedia(file)).mediaId }),
  );

  async function choose() {
    const [file] = await chooseMedia();
    if (file) change.mutate(file);
  }

  return (
    <View style={styles.picker}>
      <Tap aria-label="Choose a profile photo" disabled={change.isPending} onPress={choose}>
        <Avatar name={displayName} url={avatarUrl} size={96} />
        <View style={styles.camera}>
          {change.isPending ? (
            <Spinner color="onGold" />
          ) : (
            <Icon name="camera" size={16} color="onGold" />
          )}
        </View>
      </Tap>
      <Button
        compact
        needsNetwork
        variant="plain"
        label={avatarUrl ? "Remove photo" : "Add a photo"}
        disabled={change.isPending}
        onPress={avatarUrl ? () => change.mutate(null) : choose}
      />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  picker: { alignItems: "center" },
  camera: {
    position: "absolute",
    right: -space.xs,
    bottom: -2,
    width: 36,
    height: 36,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: palette.page,
    backgroundColor: palette.gold,
    alignItems: "center",
    justifyContent: "center",
  },
}));
