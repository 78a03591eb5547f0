import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, Badge, Chip, ChipRow, Section, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { DURATIONS_MIN } from "@/domain/limits";
import { shortDollars } from "@/domain/money";
import { TYPE_LABELS } from "@/domain/people";
import type { VendorProfile } from "@/domain/wire/vendors";
import type { BookingForm } from "@/hooks/bookingForm";
import { useColumnWidth } from "@/hooks/layout";

const BEACHES_FIRST_SHOWN = 5;
/** The narrowest screen whose page holds every duration in a row. */
const ROW_WIDTH = 390;

/** Who, where and for how long. */
export function SessionChoices({ vendor, form }: { vendor: VendorProfile; form: BookingForm }) {
  const rate = `${shortDollars(vendor.hourlyRateCents)} an hour`;
  const [openedAt] = useState(form.beachId);
  const [allBeaches, setAllBeaches] = useState(vendor.beaches.length <= BEACHES_FIRST_SHOWN + 1);
  const beaches = vendor.beaches.filter(
    ({ id }, index) => allBeaches || index < BEACHES_FIRST_SHOWN || id === openedAt,
  );
  const inOneRow = useColumnWidth() >= ROW_WIDTH;
  const hidden = vendor.beaches.length - beaches.length;

  return (
    <>
      <View style={styles.vendor}>
        <Avatar name={vendor.displayName} url={vendor.avatarUrl ?? vendor.photoUrl} size={48} />
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {vendor.displayName}
          </Text>
          <Text variant="caption" color="muted">
            {vendor.type ? `${TYPE_LABELS[vendor.type]} · ${rate}` : rate}
          </Text>
          {vendor.instantBook && (
            <Badge tone="gold" icon="zap" label="Instant book" style={styles.badge} />
          )}
        </View>
      </View>
      <Section title="Beach">
        <ChipRow wrap label="Beach">
          {beaches.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === form.beachId}
              onPress={() => form.setBeach(id)}
            />
          ))}
          {hidden > 0 && (
            <Chip
              role="button"
              label={`${hidden} more`}
              trailingIcon="chevron-down"
              onPress={() => setAllBeaches(true)}
            />
          )}
        </ChipRow>
      </Section>
      <Section title="Duration">
        <View role="radiogroup" aria-label="Duration" style={styles.durations}>
          {DURATIONS_MIN.map((minutes) => (
            <Chip
              key={minutes}
              fitted
              label={`${minutes / 60} h`}
              selected={minutes === form.durationMin}
              onPress={() => form.setDuration(minutes)}
              style={inOneRow ? styles.seventh : styles.quarter}
            />
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  vendor: { flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
  badge: { marginTop: space.xs },
  durations: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  seventh: { flexBasis: "12%" },
  quarter: { flexGrow: 0, flexBasis: "23.9%" },
});
