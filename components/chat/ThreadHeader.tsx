import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Avatar, IconButton, Tap, Text } from "@/components/ui";
import { size, space } from "@/constants/theme";
import type { Thread } from "@/domain/wire/chat";
import type { Person } from "@/domain/wire/common";
import { useColumnWidth } from "@/hooks/layout";
import { ThreadMenu } from "./ThreadMenu";

/** The width of the header's buttons, on both sides. */
const BUTTONS_WIDTH = 150;

function Title({ peer, onPress }: { peer: Person; onPress?: () => void }) {
  const style = [styles.title, { maxWidth: useColumnWidth() - BUTTONS_WIDTH }];
  const content = (
    <>
      <Avatar name={peer.displayName} url={peer.avatarUrl} size={32} />
      <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {peer.displayName}
      </Text>
    </>
  );
  return onPress ? (
    <Tap aria-label={`${peer.displayName}, view profile`} onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Puts the other person and the thread's menu in the navigator's header. */
export function ThreadHeader({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const { peer, vendorId, closed } = thread;
  const hasProfile = peer.id === vendorId && closed !== "deleted" && closed !== "vendorHidden";

  useLayoutEffect(() => {
    const showProfile = () => navigation.navigate("VendorProfile", { vendorId });
    navigation.setOptions({
      title: peer.displayName,
      headerTitle: () => <Title peer={peer} onPress={hasProfile ? showProfile : undefined} />,
      headerRight: () =>
        closed !== "deleted" && (
          <IconButton
            icon="more-horizontal"
            label="Chat options"
            onPress={() => setMenuOpen(true)}
            style={Platform.OS === "web" && styles.menu}
          />
        ),
    });
  }, [navigation, peer, vendorId, hasProfile, closed]);

  return <ThreadMenu thread={thread} visible={menuOpen} onClose={() => setMenuOpen(false)} />;
}

const styles = StyleSheet.create({
  title: { minHeight: size.target, flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flexShrink: 1 },
  menu: { marginRight: space.xs },
});
