import { Rulings, rulingsFor } from "@/components/admin/Rulings";
import { GivenReview } from "@/components/booking/GivenReview";
import { hasNextStep, NextStep } from "@/components/booking/NextStep";
import { OtherActions } from "@/components/booking/OtherActions";
import { People } from "@/components/booking/People";
import { Proposal } from "@/components/booking/Proposal";
import { Receipt } from "@/components/booking/Receipt";
import { SessionFacts } from "@/components/booking/SessionFacts";
import { StatusBanner } from "@/components/booking/StatusBanner";
import { Timeline } from "@/components/booking/Timeline";
import { WithBooking } from "@/components/booking/WithBooking";
import { DeliveredMedia } from "@/components/media/DeliveredMedia";
import { Page, Section } from "@/components/ui";
import type { BookingDetail as Detail } from "@/domain/wire/bookings";
import { useMe } from "@/hooks/session";
import type { ScreenProps } from "@/types/routes";

export function BookingDetail({ route }: ScreenProps<"BookingDetail">) {
  const { role } = useMe();

  function footerFor(booking: Detail) {
    if (role === "admin") return rulingsFor(booking).length > 0 && <Rulings booking={booking} />;
    return hasNextStep(booking) && <NextStep booking={booking} />;
  }

  return (
    <WithBooking key={route.params.bookingId} id={route.params.bookingId}>
      {(booking, refresh) => (
        <Page onRefresh={refresh} footer={footerFor(booking)}>
          <StatusBanner booking={booking} />
          {booking.proposal && <Proposal booking={booking} proposal={booking.proposal} />}
          <People booking={booking} />
          <DeliveredMedia booking={booking} />
          <SessionFacts booking={booking} />
          {role !== "admin" && <OtherActions booking={booking} />}
          <GivenReview booking={booking} />
          <Section title={role === "vendor" ? "Payout" : "Receipt"}>
            <Receipt booking={booking} viewer={role} />
          </Section>
          <Section title="Timeline">
            <Timeline booking={booking} viewer={role} />
          </Section>
        </Page>
      )}
    </WithBooking>
  );
}
