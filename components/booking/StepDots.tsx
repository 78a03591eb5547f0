import { StyleSheet, View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";

export const STEPS = ["Details", "Date", "Time", "Review"] as const;
export type Step = (typeof STEPS)[number];

const DOT = 26;

/** Fills in as the form does. Each dot scrolls to its part of the page. */
export function StepDots({ current, onPress }: { current: Step; onPress: (step: Step) => void }) {
  const styles = useStyles();
  const reached = STEPS.indexOf(current);
  return (
    <View style={styles.row}>
      {STEPS.map((step, index) => {
        const done = index < reached;
        const active = index === reached;
        return (
          <Tap
            key={step}
            aria-label={`Step ${index + 1}, ${step}${done ? ", done" : ""}`}
            onPress={() => onPress(step)}
            style={styles.step}
          >
            <View style={styles.track}>
              <View
                style={[styles.link, index > 0 && (index <= reached ? styles.on : styles.off)]}
              />
              <View style={[styles.dot, active && styles.active, done && styles.done]}>
                {done ? (
                  <Icon name="check" size={14} color="onGold" />
                ) : (
                  <Text
                    variant="smallStrong"
                    color={active ? "goldText" : "muted"}
                    allowFontScaling={false}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <View style={[styles.link, step !== "Review" && (done ? styles.on : styles.off)]} />
            </View>
            <Text variant={active ? "smallStrong" : "small"} color={active ? "text" : "muted"}>
              {step}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  // Runs through the page's margins, to rule off the content that scrolls under it.
  row: {
    flexDirection: "row",
    margin: -space.md,
    marginTop: -space.sm,
    marginBottom: -space.sm,
    padding: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
  },
  step: { flex: 1, minHeight: size.target, alignItems: "center", gap: 2 },
  track: { alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  link: { flex: 1, height: 2 },
  on: { backgroundColor: palette.gold },
  off: { backgroundColor: palette.border },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: palette.border,
    alignItems: "center",
    justifyContent: "center",
  },
  active: { borderColor: palette.gold },
  done: { borderColor: palette.gold, backgroundColor: palette.gold },
}));
