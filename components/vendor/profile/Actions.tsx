import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Button, Notice, OfflineNotice } from "@/components/ui";
import { space } from "@/constants/theme";
import { useOpenThread } from "@/hooks/chat";
import type { KnownVendor } from "./Hero";

interface Props {
  vendor: KnownVendor;
  /** The vendor is looking at their own profile. */
  preview: boolean;
}

export function Actions({ vendor: { id: vendorId, unbookable }, preview }: Props) {
  const navigation = useNavigation();
  const { open, opening } = useOpenThread();
  return (
    <>
      {preview ? (
        <Notice
          icon="eye"
          message={`This is how surfers ${unbookable ? "will see you once you're visible" : "see you"}.`}
        />
      ) : unbookable ? (
        <Notice icon="slash" message={unbookable.message} />
      ) : (
        <OfflineNotice to="book" />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="message-circle"
          label="Message"
          disabled={preview}
          loading={opening}
          onPress={() => open({ vendorId })}
        />
        <Button
          needsNetwork
          label="Book"
          disabled={preview || Boolean(unbookable)}
          onPress={() => navigation.navigate("Book", { vendorId })}
          style={styles.grow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: space.sm },
  grow: { flex: 1 },
});
