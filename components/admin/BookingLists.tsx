import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StatusBadge } from "@/components/booking/StatusBadge";
import { Notice, PagedList, SearchField } from "@/components/ui";
import { MAX_LENGTH } from "@/domain/limits";
import { dollars } from "@/domain/money";
import type { Booking } from "@/domain/wire/bookings";
import { whenLabel } from "@/domain/wording";
import { useDisputes, useFoundBookings } from "@/hooks/admin";
import { useDebounced } from "@/hooks/debounce";
import { Entry, type PartProps } from "./Entry";
import { Rulings } from "./Rulings";

function BookingEntry({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { surfer, vendor, disputeReason, status } = booking;
  return (
    <Entry
      title={`${surfer.displayName} with ${vendor.displayName}`}
      subtitle={`${whenLabel(booking.startAt)} · ${dollars(booking.totalCents)}\n${booking.beachName}`}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
    >
      {status === "disputed" && disputeReason ? (
        <Notice
          icon="flag"
          title={booking.neverStarted ? "Disputed, and never started" : "Disputed"}
          message={disputeReason}
        />
      ) : (
        <StatusBadge status={status} />
      )}
      <Rulings booking={booking} />
    </Entry>
  );
}

export function Disputes({ switcher }: PartProps) {
  return (
    <PagedList
      list={useDisputes()}
      header={switcher}
      renderItem={(booking) => <BookingEntry booking={booking} />}
      empty={{
        icon: "check-circle",
        title: "No open disputes",
        message: "A disputed booking waits here, with its payout held, until you rule on it.",
      }}
    />
  );
}

export function BookingSearch({ switcher }: PartProps) {
  const [typed, setTyped] = useState("");
  return (
    <PagedList
      list={useFoundBookings(useDebounced(typed.trim()))}
      header={
        <>
          {switcher}
          <SearchField
            label="Name, email or booking id"
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_LENGTH.search}
          />
        </>
      }
      renderItem={(booking) => <BookingEntry booking={booking} />}
      empty={{
        icon: "search",
        title: "No bookings found",
        message: "Try part of the surfer's or the vendor's name.",
      }}
    />
  );
}
