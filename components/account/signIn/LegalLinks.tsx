import { openBrowserAsync } from "expo-web-browser";
import { StyleSheet, View } from "react-native";
import { Tap, Text } from "@/components/ui";
import { size, space } from "@/constants/theme";
import { serverUrl } from "@/services/serverUrl";

const pages = [
  { label: "Terms", path: "/legal/terms" },
  { label: "Privacy policy", path: "/legal/privacy" },
];

export function LegalLinks() {
  return (
    <View style={styles.foot}>
      <Text variant="small" color="muted" align="center">
        By continuing you accept our terms and privacy policy.
      </Text>
      <View style={styles.links}>
        {pages.map(({ label, path }) => (
          <Tap
            key={path}
            role="link"
            onPress={() => openBrowserAsync(serverUrl(path))}
            style={styles.link}
          >
            <Text variant="smallStrong" color="goldText">
              {label}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: "auto" },
  links: { flexDirection: "row", justifyContent: "center" },
  link: { minHeight: size.target, paddingHorizontal: space.md, justifyContent: "center" },
});
