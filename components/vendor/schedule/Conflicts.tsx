import { useNavigation } from "@react-navigation/native";
import { Row, RowGroup, Section } from "@/components/ui";
import type { Conflict } from "@/domain/wire/vendors";
import { counted, whenLabel } from "@/domain/wording";

const CAUSES = { blackout: "On a day off", hours: "Outside your hours" };

/** Bookings that the schedule no longer has room for. Draws nothing when there are none. */
export function Conflicts({ conflicts }: { conflicts: Conflict[] }) {
  const navigation = useNavigation();
  if (conflicts.length === 0) return null;
  return (
    <Section
      title={`${counted(conflicts.length, "booking")} outside your schedule`}
      hint="Nothing was cancelled. Keep each one, or open it to move or cancel it."
    >
      <RowGroup>
        {conflicts.map(({ bookingId, surferName, startAt, cause }) => (
          <Row
            key={bookingId}
            icon="alert-triangle"
            title={whenLabel(startAt)}
            subtitle={`${CAUSES[cause]} · ${surferName}`}
            onPress={() => navigation.navigate("BookingDetail", { bookingId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
