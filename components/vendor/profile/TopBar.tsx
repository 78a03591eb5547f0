import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";

interface Props {
  title?: string;
  /** The cover is still under the bar. Once it has scrolled away, the bar turns solid. */
  overCover: boolean;
  onShare?: () => void;
  onReport?: () => void;
}

export function TopBar({ title, overCover, onShare, onReport }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const variant = overCover ? "overlay" : "plain";

  return (
    <View style={[styles.bar, !overCover && styles.solid, { paddingTop: top + space.sm }]}>
      {focused && overCover && <StatusBar style="light" />}
      {overCover && <View style={[styles.statusShade, { height: top }]} />}
      <IconButton
        variant={variant}
        icon="chevron-left"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <Text aria-hidden variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {overCover ? "" : title}
      </Text>
      {onShare && (
        <IconButton variant={variant} icon="share" label="Share profile" onPress={onShare} />
      )}
      {onReport && (
        <IconButton variant={variant} icon="flag" label="Report profile" onPress={onReport} />
      )}
    </View>
  );
}

const pinned = { position: "absolute", top: 0, left: 0, right: 0 } as const;

const useStyles = makeStyles((palette) => ({
  bar: {
    ...pinned,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 12,
    paddingBottom: space.sm,
    pointerEvents: "box-none",
  },
  solid: {
    backgroundColor: palette.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
    pointerEvents: "auto",
  },
  statusShade: { ...pinned, backgroundColor: palette.scrim, opacity: 0.4 },
  title: { flex: 1 },
}));
