import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/theme";

const roles = [
  { role: "surfer", label: "Surfer", icon: "sunrise", about: "Book lessons, photos and coaching" },
  {
    role: "vendor",
    label: "Vendor",
    icon: "briefcase",
    about: "Teach, shoot or coach, and get paid",
  },
] as const;

export type ChosenRole = (typeof roles)[number]["role"];

interface Props {
  value: ChosenRole | undefined;
  onChange: (role: ChosenRole) => void;
}

export function RoleTiles({ value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Your role" style={styles.tiles}>
      {roles.map(({ role, label, icon, about }) => {
        const chosen = role === value;
        return (
          <Tap
            key={role}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(role)}
            style={[styles.tile, chosen && styles.chosen]}
          >
            {chosen && <Icon name="check-circle" size={18} color="goldText" style={styles.check} />}
            <Icon name={icon} size={28} color={chosen ? "goldText" : "muted"} />
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="small" color="muted" align="center">
              {about}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  tiles: { flexDirection: "row", gap: 12 },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.gold, backgroundColor: palette.goldWash },
  check: { position: "absolute", top: space.sm, right: space.sm },
}));
