import { useState } from "react";
import { View } from "react-native";
import { DayTimes } from "@/components/booking/DayTimes";
import { Fact } from "@/components/booking/Fact";
import { OpenDays } from "@/components/booking/OpenDays";
import { WithBooking } from "@/components/booking/WithBooking";
import { Button, Card, EmptyState, Notice, OfflineNotice, Page, Section } from "@/components/ui";
import { deliversMedia } from "@/domain/people";
import { dateOf, iso } from "@/domain/time";
import type { BookingDetail } from "@/domain/wire/bookings";
import { whenLabel } from "@/domain/wording";
import { useBackToBooking } from "@/hooks/backToBooking";
import { useProposeMove } from "@/hooks/bookingActions";
import { useScrollAnchors } from "@/hooks/scrollAnchors";
import { useMe } from "@/hooks/session";
import { shownDay, useMoveOpenings } from "@/hooks/slots";
import type { ScreenProps } from "@/types/routes";
import { errorMessage } from "@/utils/errors";
import { peerOf, sessionLabel } from "@/utils/sessionWords";

function MoveForm({ booking, onDone }: { booking: BookingDetail; onDone: () => void }) {
  const { role } = useMe();
  const current = Date.parse(booking.startAt);
  const openings = useMoveOpenings(booking.id);
  const propose = useProposeMove(booking.id);
  const { scrollRef, anchor, scrollTo } = useScrollAnchors<"times">();
  const [date, setDate] = useState(dateOf(current));
  const [picked, setPicked] = useState<number>();

  const days = openings.days?.map((row) => ({
    ...row,
    starts: row.starts.filter((start) => start !== current),
  }));
  const day = shownDay(days, date);
  const startAt = day?.starts.find((start) => start === picked);
  const peer = peerOf(booking, role).displayName;

  const footer = (
    <>
      <OfflineNotice to="propose a time" />
      {propose.error && <Notice tone="error" message={errorMessage(propose.error)} />}
      <Button
        needsNetwork
        label={startAt ? `Propose ${whenLabel(startAt)}` : "Choose a time"}
        loading={propose.isPending}
        disabled={!day}
        onPress={() =>
          startAt ? propose.mutate(iso(startAt), { onSuccess: onDone }) : scrollTo("times")
        }
      />
    </>
  );

  return (
    <Page scrollRef={scrollRef} footer={footer}>
      <Card>
        <Fact
          icon="calendar"
          title={`Booked for ${sessionLabel(booking)}`}
          message={
            `This stands until ${peer} accepts the new time. No money moves.` +
            (role === "vendor" ? " While you wait, they can cancel for a full refund." : "")
          }
        />
      </Card>
      <Section title="New date" hint="Days in gold have openings">
        <OpenDays
          openings={{ ...openings, days }}
          selected={day?.date}
          onSelect={(chosen) => {
            setDate(chosen);
            scrollTo("times");
          }}
          advice={role === "vendor" ? "Open more hours in Schedule." : `Message ${peer} to ask.`}
        />
      </Section>
      {days && day && (
        <View {...anchor("times")}>
          <DayTimes
            days={days}
            day={day}
            beachId={booking.beachId}
            durationMin={booking.durationMin}
            markGolden={deliversMedia(booking.vendor.type)}
            startAt={startAt}
            onDate={setDate}
            onStart={(start) => {
              setPicked(start);
              propose.reset();
            }}
          />
        </View>
      )}
    </Page>
  );
}

export function MoveSession({ route: { params } }: ScreenProps<"MoveSession">) {
  const goBack = useBackToBooking(params.bookingId);
  return (
    <WithBooking id={params.bookingId}>
      {(booking) =>
        booking.actions.includes("reschedule") ? (
          <MoveForm booking={booking} onDone={goBack} />
        ) : (
          <Page>
            <EmptyState
              icon="repeat"
              title="This can't be moved now"
              message="A session can be moved once it is confirmed, until it starts."
              action={{ label: "Back to booking", onPress: goBack }}
            />
          </Page>
        )
      }
    </WithBooking>
  );
}
