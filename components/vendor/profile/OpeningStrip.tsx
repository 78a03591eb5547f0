import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { DAYS_AHEAD } from "@/domain/limits";
import { addDays, dateOf } from "@/domain/time";
import type { VendorProfile } from "@/domain/wire/vendors";
import { timeLabel, whenLabel } from "@/domain/wording";
import { useServerNow } from "@/hooks/clock";
import { makeStyles } from "@/hooks/theme";
import { onSanDiegoTime } from "@/utils/zone";

type Opening = NonNullable<VendorProfile["nextOpening"]>;

function soonLabel(startAt: string, now: number) {
  const date = dateOf(Date.parse(startAt));
  if (date === dateOf(now)) return `Today at ${timeLabel(startAt)}`;
  if (date === addDays(dateOf(now), 1)) return `Tomorrow at ${timeLabel(startAt)}`;
  return whenLabel(startAt);
}

interface Props {
  profile?: VendorProfile;
  /** The profile is the server's reply, and not a saved copy whose opening may since be taken. */
  fresh: boolean;
  /** Absent for anyone who can't book now. */
  onBook?: (opening: Opening) => void;
}

export function OpeningStrip({ profile, fresh, onBook }: Props) {
  const styles = useStyles();
  const now = useServerNow(30_000);
  if (profile?.unbookable) return null;
  const opening = fresh ? profile?.nextOpening : undefined;
  // The start passes while the screen stays open.
  const ahead = opening && Date.parse(opening.startAt) > now ? opening : undefined;
  const beach = profile?.beaches.find(({ id }) => id === ahead?.beachId);
  const when = ahead
    ? soonLabel(ahead.startAt, now)
    : opening === null
      ? `None in the next ${DAYS_AHEAD} days`
      : "…";

  const words = (
    <>
      <Icon name="sunrise" size={22} color="onGold" />
      <View style={styles.words}>
        <Text variant="small" color="onGold" numberOfLines={1}>
          Next opening{beach && ` · ${beach.name}`}
        </Text>
        <Text variant="bodyStrong" color="onGold">
          {when}
          {ahead && !onSanDiegoTime(now) && (
            <Text variant="small" color="onGold">
              {" "}
              San&nbsp;Diego&nbsp;time
            </Text>
          )}
        </Text>
      </View>
    </>
  );
  if (!ahead || !onBook) return <View style={styles.strip}>{words}</View>;
  return (
    <Tap
      aria-label={`Next opening: ${when} at ${beach?.name}`}
      onPress={() => onBook(ahead)}
      style={styles.strip}
    >
      {words}
      <Icon name="arrow-right" color="onGold" />
    </Tap>
  );
}

const useStyles = makeStyles((palette) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: palette.gold,
  },
  words: { flex: 1 },
}));
