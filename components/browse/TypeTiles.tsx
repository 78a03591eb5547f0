import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { VENDOR_TYPES, type VendorType } from "@/domain/people";
import { useNarrow } from "@/hooks/layout";
import { makeStyles } from "@/hooks/theme";
import { typeIcons } from "./typeIcons";

const shortLabels: Record<VendorType, string> = {
  instructor: "Instructor",
  photographer: "Photo",
  videographer: "Video",
  coach: "Coach",
};

interface Props {
  selected: VendorType[];
  onToggle: (type: VendorType) => void;
}

export function TypeTiles({ selected, onToggle }: Props) {
  const styles = useStyles();
  const narrow = useNarrow();
  return (
    <View role="group" aria-label="Vendor type" style={styles.tiles}>
      {VENDOR_TYPES.map((type) => {
        const on = selected.includes(type);
        return (
          <Tap
            key={type}
            role="checkbox"
            aria-checked={on}
            onPress={() => onToggle(type)}
            style={[styles.tile, narrow ? styles.fitted : styles.even, on && styles.on]}
          >
            <Icon name={typeIcons[type]} color={on ? "goldText" : "muted"} />
            <Text
              variant="smallStrong"
              color={on ? "goldText" : "text"}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {shortLabels[type]}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  tiles: { flexDirection: "row", gap: space.sm },
  tile: {
    alignItems: "center",
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  even: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1, minWidth: "20%" },
  on: { borderColor: palette.goldText, backgroundColor: palette.goldWash },
}));
