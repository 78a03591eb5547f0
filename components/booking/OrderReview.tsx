import { StyleSheet, View } from "react-native";
import { Card, Divider, Field, Section } from "@/components/ui";
import { space } from "@/constants/theme";
import { MAX_LENGTH } from "@/domain/limits";
import { quote, shortDollars } from "@/domain/money";
import type { VendorType } from "@/domain/people";
import type { VendorProfile } from "@/domain/wire/vendors";
import { durationLabel } from "@/domain/wording";
import type { BookingForm } from "@/hooks/bookingForm";
import { planLabel } from "@/utils/sessionWords";
import { Fact } from "./Fact";
import { PriceBreakdown } from "./PriceBreakdown";
import { Terms } from "./Terms";

const noteIdeas: Record<VendorType, string> = {
  instructor: "Your height for a board and wetsuit, or anything you're nervous about",
  photographer: "How to spot you in the water, and the shots you're after",
  videographer: "How to spot you in the water, and what the clips are for",
  coach: "What you ride, and what you want to work on",
};

export function OrderReview({ vendor, form }: { vendor: VendorProfile; form: BookingForm }) {
  const { durationMin, lessonCount, starts } = form;
  const { hourlyRateCents: rate, instantBook } = vendor;
  const beach = vendor.beaches.find(({ id }) => id === form.beachId);
  const sum = `${durationLabel(durationMin)} at ${shortDollars(rate)} an hour`;
  const lessonTotalCents = quote(rate, durationMin).totalCents;

  return (
    <Section title="Review">
      <Field
        multiline
        label="Note (optional)"
        placeholder={vendor.type ? noteIdeas[vendor.type] : undefined}
        limit={MAX_LENGTH.note}
        value={form.note}
        error={form.noteProblem}
        onChangeText={form.setNote}
      />
      <Card testID="order-summary">
        <Fact
          icon="calendar"
          title={planLabel(starts, durationMin) ?? "No start time chosen yet"}
          message={beach?.name}
        />
        <Divider />
        <PriceBreakdown
          label={lessonCount > 1 ? `${lessonCount} × ${sum}` : sum}
          quote={quote(rate, durationMin, lessonCount)}
        />
      </Card>
      <View style={styles.terms}>
        <Terms deal={{ instantBook, startAt: starts[0], lessonCount, lessonTotalCents }} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ terms: { gap: 12, marginTop: space.sm } });
