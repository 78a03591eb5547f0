import { StyleSheet } from "react-native";
import { Chip, ChipRow } from "@/components/ui";
import { SKILL_LABELS, SKILL_LEVELS, type SkillLevel } from "@/domain/people";
import { useColumnWidth } from "@/hooks/layout";

interface Props {
  value: SkillLevel | null;
  /** Gets null when the chosen level is tapped again. */
  onChange: (level: SkillLevel | null) => void;
  wrap?: boolean;
}

/** The narrowest screen whose page holds all four in a row. */
const ROW_WIDTH = 390;

export function LevelChips({ value, onChange, wrap }: Props) {
  const inPairs = useColumnWidth() < ROW_WIDTH && wrap;
  return (
    <ChipRow label="Skill level" wrap={wrap}>
      {SKILL_LEVELS.map((level) => (
        <Chip
          key={level}
          fitted
          label={SKILL_LABELS[level]}
          selected={level === value}
          onPress={() => onChange(level === value ? null : level)}
          style={inPairs && styles.half}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ half: { flexBasis: "40%" } });
