import { StyleSheet, View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { size } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";

const TABS = [
  { name: "Portfolio", icon: "grid" },
  { name: "About", icon: "info" },
  { name: "Reviews", icon: "star" },
] as const;
export type ProfileTab = (typeof TABS)[number]["name"];
export const PROFILE_TABS = TABS.map(({ name }) => name);

interface Props {
  value: ProfileTab;
  onChange: (tab: ProfileTab) => void;
}

export function ProfileTabs({ value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ name, icon }) => {
        const selected = name === value;
        const color = selected ? "goldText" : "muted";
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            onPress={() => onChange(name)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon name={icon} size={16} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  tabs: {
    flexDirection: "row",
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
  },
  tab: {
    flex: 1,
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderBottomWidth: 2,
    borderBottomColor: palette.clear,
  },
  selected: { borderBottomColor: palette.goldText },
}));
