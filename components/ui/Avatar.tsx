import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { serverUrl } from "@/services/serverUrl";
import { Text } from "./Text";

interface Props {
  name: string;
  url?: string | null;
  size?: number;
}

const initials = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();

/** The initials lie under the picture, so they also show while it loads or if it fails. */
export function Avatar({ name, url, size = 44 }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="bodyStrong"
        color="goldText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
      {url ? (
        <Image
          source={serverUrl(url)}
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  disc: {
    borderRadius: radius.full,
    backgroundColor: palette.inset,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
}));
