import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Avatar, PagedList, Row, RowGroup, Skeleton, Tap, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { SETTLE_AFTER } from "@/domain/lifecycle/deadlines";
import { dollars, shortDollars } from "@/domain/money";
import { HOUR } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { dayLabel } from "@/domain/wording";
import { useAddressedView } from "@/hooks/addressedView";
import { type EarningsSegment, useEarnings } from "@/hooks/bookings";
import { useNarrow } from "@/hooks/layout";
import { makeStyles } from "@/hooks/theme";

const ORDER = ["upcoming", "owed", "paid"] as const;
const tiles = {
  upcoming: { label: "Upcoming", about: "Sessions that are confirmed and still to be completed." },
  owed: {
    label: "Owed",
    about: `Earned, and paid out ${SETTLE_AFTER / HOUR} h after each session.`,
  },
  paid: { label: "Paid", about: "Sent to your payout account." },
} satisfies Record<EarningsSegment, { label: string; about: string }>;

function progress({ status, beachName, receipt: { payoutAt, paidOutCents } }: Booking) {
  if (status === "disputed") return "On hold";
  return payoutAt && paidOutCents === 0 ? `Due ${dayLabel(payoutAt)}` : beachName;
}

export function Earnings() {
  const styles = useStyles();
  const navigation = useNavigation();
  const narrow = useNarrow();
  const [segment, setSegment] = useAddressedView(ORDER, "upcoming");
  const list = useEarnings(segment);
  const opening = useEarnings("upcoming");
  const totals = (list.firstPage ?? opening.firstPage)?.totals;

  function renderTile(name: EarningsSegment) {
    const chosen = name === segment;
    return (
      <Tap
        key={name}
        role="tab"
        aria-selected={chosen}
        onPress={() => setSegment(name)}
        style={[styles.tile, chosen && styles.chosen]}
      >
        <Text variant="smallStrong" color={chosen ? "onGold" : "muted"}>
          {tiles[name].label}
        </Text>
        {totals || list.error ? (
          <Text variant="bodyStrong" color={chosen ? "onGold" : "text"}>
            {totals ? shortDollars(totals[`${name}Cents`]) : "–"}
          </Text>
        ) : (
          <Skeleton width={56} height={22} />
        )}
      </Tap>
    );
  }

  return (
    <PagedList
      list={list}
      gap={space.sm}
      empty={{
        icon: "dollar-sign",
        title: `Nothing ${segment} yet`,
        message: tiles[segment].about,
      }}
      header={
        <>
          <View role="tablist" style={styles.tiles}>
            {ORDER.map(renderTile)}
          </View>
          {list.items.length > 0 && (
            <Text variant="caption" color="muted">
              {tiles[segment].about}
            </Text>
          )}
        </>
      }
      renderItem={(booking) => (
        <RowGroup>
          <Row
            leading={
              !narrow && <Avatar name={booking.surfer.displayName} url={booking.surfer.avatarUrl} />
            }
            title={booking.surfer.displayName}
            titleLines={1}
            subtitle={`${dayLabel(booking.startAt)} · ${progress(booking)}`}
            trailing={<Text variant="bodyStrong">{dollars(booking.receipt.payoutCents)}</Text>}
            onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
          />
        </RowGroup>
      )}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  // A long total widens its tile, and is never cut short.
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.md,
    alignItems: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.gold, backgroundColor: palette.gold },
}));
