import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { Text } from "./Text";

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

interface SectionProps {
  title: string;
  hint?: string;
  /** Sits at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, accessory, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

const useStyles = makeStyles((palette) => ({
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  section: { gap: space.sm },
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  titles: { flex: 1, gap: 2 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
}));
