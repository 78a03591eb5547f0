import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui";
import { space } from "@/constants/theme";
import { isGoldenHour } from "@/domain/daylight";
import { SEGMENTS } from "@/domain/lifecycle/state";
import { deliversMedia } from "@/domain/people";
import { spanOf } from "@/domain/slots";
import { dateOf } from "@/domain/time";
import type { BookingDetail } from "@/domain/wire/bookings";
import { durationLabel, longDayLabel } from "@/domain/wording";
import { useConditions } from "@/hooks/conditions";
import { useMe } from "@/hooks/session";
import { hoursLabel, lessonLabel } from "@/utils/sessionWords";
import { tideLabel } from "@/utils/tides";
import { Fact } from "./Fact";
import { TideChart } from "./TideChart";
import { ZoneNote } from "./ZoneNote";

/** When and where, with the tide for as long as the session lies ahead. */
export function SessionFacts({ booking }: { booking: BookingDetail }) {
  const { beachId, beachName, meetingPoint, note, durationMin, vendor } = booking;
  const { role } = useMe();
  const startAt = Date.parse(booking.startAt);
  const active = SEGMENTS.active.some((status) => status === booking.status);
  const conditions = useConditions(beachId, dateOf(startAt), { persist: active }).data;
  const tide = conditions && tideLabel(conditions, startAt);
  const golden =
    conditions &&
    deliversMedia(vendor.type) &&
    isGoldenHour(startAt, {
      sunriseAt: Date.parse(conditions.sunriseAt),
      sunsetAt: Date.parse(conditions.sunsetAt),
    });

  return (
    <View style={styles.facts}>
      <ZoneNote at={startAt} />
      <Card testID="session" style={styles.card}>
        <Fact
          icon="calendar"
          title={longDayLabel(startAt)}
          message={[hoursLabel(booking), durationLabel(durationMin), lessonLabel(booking)]
            .filter(Boolean)
            .join(" · ")}
        />
        <Fact icon="map-pin" title={beachName} message={meetingPoint} />
        {note ? (
          <Fact
            icon="file-text"
            title={role === "surfer" ? "Your note" : "The surfer's note"}
            message={note}
          />
        ) : null}
        {tide && (
          <Fact
            icon="activity"
            title={`Tide ${tide}`}
            message={`At the start${golden ? ", in the golden hour" : ""}${active ? "" : ", as predicted for La Jolla"}`}
          />
        )}
      </Card>
      {active && conditions && (
        <TideChart
          daylight={conditions}
          conditions={conditions}
          session={spanOf(startAt, durationMin)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: 12 }, card: { gap: space.md } });
