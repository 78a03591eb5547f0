import { Children, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Row } from "@/components/ui";
import { space } from "@/constants/theme";

type Props = ComponentProps<typeof Row> & { children?: ReactNode };

/** One item of a queue: a row that names it, over its details and buttons. */
export function Entry({ children, ...row }: Props) {
  return (
    <Card style={styles.card}>
      <Row {...row} />
      {Children.toArray(children).length > 0 && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { gap: 12, paddingHorizontal: space.md, paddingBottom: space.md },
});
