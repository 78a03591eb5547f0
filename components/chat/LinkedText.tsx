import { tokenize } from "linkifyjs";
import { Linking, Platform, StyleSheet } from "react-native";
import { Text } from "@/components/ui";
import { toast } from "@/stores/toast";

const SAFE_LINK = /^(https?|mailto):/i;

// A browser gets a real link, which the keyboard and the context menu both understand.
const linkProps = (href: string) =>
  Platform.OS === "web"
    ? { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } }
    : {
        onPress: () =>
          Linking.openURL(href).catch(() => toast("That link couldn't be opened.", "error")),
      };

/** A person's text, in which web and email addresses can be tapped. */
export function LinkedText({ text, onGold }: { text: string; onGold: boolean }) {
  return (
    <Text color={onGold ? "onGold" : "text"} selectable={Platform.OS === "web"}>
      {tokenize(text).map((token, index) => {
        const href = token.toHref("https");
        if (!token.isLink || !SAFE_LINK.test(href)) return token.v;
        return (
          <Text
            key={index}
            role="link"
            color={onGold ? "onGold" : "goldText"}
            style={styles.link}
            {...linkProps(href)}
          >
            {token.v}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
