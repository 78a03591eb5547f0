import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Divider, Field, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { font, textStyles } from "@/constants/type";
import {
  dollars,
  FEE_PERCENT,
  parseDollars,
  quote,
  rateProblem,
  shortDollars,
} from "@/domain/money";
import { useUpdateProfile } from "@/hooks/ownProfile";
import { FormPage, type FormProps } from "./FormPage";

function Amount({ label, cents, strong }: { label: string; cents: number; strong?: boolean }) {
  const variant = strong ? "bodyStrong" : "body";
  return (
    <View accessible style={styles.line}>
      <Text variant={variant} color={strong ? "text" : "muted"} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{dollars(cents)}</Text>
    </View>
  );
}

export function RateForm({ profile, flow }: FormProps) {
  const update = useUpdateProfile({ inlineError: true });
  const saved = profile.hourlyRateCents;
  const [typed, setTyped] = useState(saved > 0 ? shortDollars(saved).slice(1) : "");

  const cents = parseDollars(typed);
  const problem = rateProblem(cents) ?? (cents === 0 ? "Enter a rate above $0." : undefined);
  const hour = quote(problem ? 0 : (cents ?? 0), 60);

  return (
    <FormPage
      flow={flow}
      title="Set your rate"
      hint="You keep all of it. Lineup's fee is added on top, and the surfer pays it."
      missing={profile.missing.includes("rate")}
      draft={{
        changed: (typed.trim() === "" ? 0 : cents) !== saved,
        problems: [problem],
        save: () => update.mutateAsync({ hourlyRateCents: cents }),
      }}
    >
      {(tried) => (
        <>
          <Field
            label="Hourly rate, in dollars"
            value={typed}
            onChangeText={setTyped}
            inputMode="decimal"
            error={tried || cents ? problem : undefined}
            hint={saved > 0 ? "A new rate doesn't change existing bookings." : undefined}
            style={styles.rate}
          />
          <Card>
            <Amount label="A surfer pays, for an hour" cents={hour.totalCents} />
            <Amount label={`Service fee (${FEE_PERCENT}%)`} cents={hour.feeCents} />
            <Divider />
            <Amount strong label="You get" cents={hour.priceCents} />
          </Card>
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  rate: { minHeight: 64, fontFamily: font.bold, fontSize: textStyles.title.fontSize },
  line: { flexDirection: "row", gap: space.sm },
  label: { flex: 1 },
});
