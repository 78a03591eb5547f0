import { Text } from "@/components/ui";
import { SKILL_LABELS } from "@/domain/people";
import { MINUTE } from "@/domain/time";
import type { Booking } from "@/domain/wire/bookings";
import { useServerNow } from "@/hooks/clock";
import { timeLeftLabel } from "@/utils/sessionWords";
import { AnswerButtons } from "./AnswerButtons";

/** All that a vendor needs to answer a request without opening it. */
export function RequestFoot({ booking, awaiting }: { booking: Booking; awaiting: number }) {
  const now = useServerNow(MINUTE / 4);
  const { note, deadline, surfer, lessonNumber } = booking;
  const facts = [
    surfer.skillLevel && SKILL_LABELS[surfer.skillLevel],
    deadline && `${timeLeftLabel(Date.parse(deadline.at) - now)} left to answer`,
  ];
  return (
    <>
      {note && lessonNumber === 1 ? (
        <Text variant="caption" numberOfLines={2}>
          “{note}”
        </Text>
      ) : null}
      <Text variant="small" color="muted">
        {facts.filter(Boolean).join(" · ")}
      </Text>
      <AnswerButtons compact booking={booking} awaiting={awaiting} />
    </>
  );
}
