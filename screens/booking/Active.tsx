import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { type ActiveRow, activeRows, plainRow } from "@/components/booking/activeRows";
import { BookingCard } from "@/components/booking/BookingCard";
import { Countdown } from "@/components/booking/Countdown";
import { PaymentNotice } from "@/components/booking/PaymentNotice";
import { RequestFoot } from "@/components/booking/RequestFoot";
import { ZoneNote } from "@/components/booking/ZoneNote";
import { type EmptyStateProps, PagedList, Row, RowGroup, Segments, Text } from "@/components/ui";
import { HiddenNotice } from "@/components/vendor/HiddenNotice";
import { space } from "@/constants/theme";
import type { Segment } from "@/domain/lifecycle/state";
import { useAddressedView } from "@/hooks/addressedView";
import { useBookings, useRequests, useSavedForTheBeach } from "@/hooks/bookings";
import { useInterruptedPayment } from "@/hooks/interruptedPayment";
import { useMe } from "@/hooks/session";

const segments = [
  { value: "active", label: "Active" },
  { value: "past", label: "Past" },
  { value: "history", label: "History" },
] as const;

const nothingYet: Record<Segment, EmptyStateProps> = {
  active: {
    icon: "calendar",
    title: "No active bookings",
    message: "Requests and confirmed sessions show up here.",
  },
  past: { icon: "sunset", title: "No past sessions", message: "Completed sessions show up here." },
  history: {
    icon: "archive",
    title: "No history yet",
    message: "Completed, cancelled and declined bookings show up here.",
  },
};

function renderRow(row: ActiveRow) {
  if ("heading" in row) {
    return (
      <Text role="heading" aria-level={2} variant="subheading" style={styles.heading}>
        {row.heading}
      </Text>
    );
  }
  // Cells are recycled, and the key keeps one booking's pending answer off another's buttons.
  return (
    <BookingCard booking={row.booking}>
      {row.booking.actions.includes("accept") && (
        <RequestFoot key={row.id} booking={row.booking} awaiting={row.awaiting} />
      )}
    </BookingCard>
  );
}

export function Active() {
  const navigation = useNavigation();
  const isVendor = useMe().role === "vendor";
  const [segment, setSegment] = useAddressedView(
    segments.map(({ value }) => value),
    "active",
  );
  const active = useBookings("active");
  const list = useBookings(segment);
  const requests = useRequests(isVendor && active.hasMore);
  useSavedForTheBeach(active.items);
  useInterruptedPayment();

  const rows =
    segment === "active"
      ? activeRows(list.items, (active.hasMore && requests.data) || [])
      : list.items.map(plainRow);
  const [soonest] = list.items;
  const action = {
    label: isVendor ? "Check your schedule" : "Find a session",
    onPress: () => navigation.navigate("Tabs", { screen: isVendor ? "Schedule" : "Home" }),
  };

  return (
    <PagedList
      list={{ ...list, items: rows }}
      renderItem={renderRow}
      empty={{ ...nothingYet[segment], action }}
      header={
        <>
          {isVendor ? <HiddenNotice /> : <PaymentNotice />}
          <Countdown bookings={active.items} />
          {isVendor && (
            <RowGroup>
              <Row
                icon="dollar-sign"
                title="Earnings"
                onPress={() => navigation.navigate("Earnings")}
              />
            </RowGroup>
          )}
          <Segments options={segments} value={segment} onChange={setSegment} />
          {soonest && <ZoneNote at={Date.parse(soonest.startAt)} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
