import { Chip, ChipRow } from "@/components/ui";
import { SKILL_LABELS, SKILL_LEVELS, type SkillLevel } from "@/domain/people";

interface Props {
  value: SkillLevel | null;
  /** Gets null when the chosen level is tapped again. */
  onChange: (level: SkillLevel | null) => void;
  wrap?: boolean;
}

export function LevelChips({ value, onChange, wrap }: Props) {
  return (
    <ChipRow label="Skill level" wrap={wrap}>
      {SKILL_LEVELS.map((level) => (
        <Chip
          key={level}
          fitted
          label={SKILL_LABELS[level]}
          selected={level === value}
          onPress={() => onChange(level === value ? null : level)}
        />
      ))}
    </ChipRow>
  );
}
