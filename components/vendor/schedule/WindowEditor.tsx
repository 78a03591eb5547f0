import { useState } from "react";
import { View } from "react-native";
import { Chip, ChipRow, FieldError, Icon, IconButton, Tap, Text } from "@/components/ui";
import { radius, size, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";
import { edgeChoices, fitsASession, type Hours, minuteLabel, moveEdge } from "@/utils/hours";

const EDGES = [
  { edge: "startMin", label: "From" },
  { edge: "endMin", label: "Until" },
] as const;

interface Props {
  window: Hours;
  light: Hours;
  /** The times on offer between sunrise and sunset. */
  steps: number[];
  onChange: (window: Hours) => void;
  onRemove?: () => void;
}

export function WindowEditor({ window, light, steps, onChange, onRemove }: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState<(typeof EDGES)[number]>();

  return (
    <View style={styles.editor}>
      <View style={styles.row}>
        {EDGES.map((each) => (
          <Tap
            key={each.edge}
            aria-label={`${each.label} ${minuteLabel(window[each.edge])}`}
            aria-expanded={open === each}
            onPress={() => setOpen(open === each ? undefined : each)}
            style={[styles.time, open === each && styles.open]}
          >
            <View style={styles.grow}>
              <Text variant="small" color="muted">
                {each.label}
              </Text>
              <Text variant="bodyStrong">{minuteLabel(window[each.edge])}</Text>
            </View>
            <Icon name={open === each ? "chevron-up" : "chevron-down"} size={16} color="muted" />
          </Tap>
        ))}
        {onRemove && <IconButton icon="trash-2" label="Remove these hours" onPress={onRemove} />}
      </View>
      {open && (
        <ChipRow wrap label={open.label}>
          {edgeChoices(window, open.edge, steps).map((minute) => (
            <Chip
              fitted
              key={minute}
              label={minuteLabel(minute)}
              selected={minute === window[open.edge]}
              onPress={() => {
                onChange(moveEdge(window, open.edge, minute));
                setOpen(undefined);
              }}
              style={styles.chip}
            />
          ))}
        </ChipRow>
      )}
      {!fitsASession(window, light) && (
        <FieldError message="In today's daylight, this is too short for a one-hour session." />
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  editor: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  time: {
    flex: 1,
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.border,
  },
  open: { borderColor: palette.goldText },
  grow: { flex: 1 },
  // Three to a row on the narrowest phone, and the last row keeps to the columns.
  chip: { flexBasis: "30%", maxWidth: "32%" },
}));
