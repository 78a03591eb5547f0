import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, Badge, Chip, ChipRow, Section, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { DURATIONS_MIN } from "@/domain/limits";
import { shortDollars } from "@/domain/money";
import { TYPE_LABELS } from "@/domain/people";
import type { VendorProfile } from "@/domain/wire/vendors";
import { durationLabel } from "@/domain/wording";
import type { BookingForm } from "@/hooks/bookingForm";

const BEACHES_FIRST_SHOWN = 5;

/** Who, where and for how long. */
export function SessionChoices({ vendor, form }: { vendor: VendorProfile; form: BookingForm }) {
  const rate = `${shortDollars(vendor.hourlyRateCents)} an hour`;
  const [openedAt] = useState(form.beachId);
  const [allBeaches, setAllBeaches] = useState(vendor.beaches.length <= BEACHES_FIRST_SHOWN + 1);
  const beaches = vendor.beaches.filter(
    ({ id }, index) => allBeaches || index < BEACHES_FIRST_SHOWN || id === openedAt,
  );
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
        </View>
        {vendor.instantBook && (
          <Badge tone="gold" icon="zap" label="Instant book" style={styles.badge} />
        )}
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
        <ChipRow wrap label="Duration">
          {DURATIONS_MIN.map((minutes) => (
            <Chip
              key={minutes}
              label={durationLabel(minutes)}
              selected={minutes === form.durationMin}
              onPress={() => form.setDuration(minutes)}
            />
          ))}
        </ChipRow>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  vendor: { flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
  badge: { alignSelf: "center", marginLeft: space.xs },
});
