import { useState } from "react";
import { StyleSheet } from "react-native";
import { AmountRow } from "@/components/booking/AmountRow";
import { Card, Divider, Field } from "@/components/ui";
import { font, textStyles } from "@/constants/type";
import { FEE_PERCENT, parseDollars, quote, rateProblem, shortDollars } from "@/domain/money";
import { useUpdateProfile } from "@/hooks/ownProfile";
import { FormPage, type FormProps } from "./FormPage";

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
        problems: { Rate: problem },
        save: () => update.mutateAsync({ hourlyRateCents: cents }),
      }}
    >
      {({ tried, submit }) => (
        <>
          <Field
            label="Hourly rate, in dollars"
            value={typed}
            onChangeText={setTyped}
            inputMode="decimal"
            onSubmitEditing={submit}
            error={tried || cents ? problem : undefined}
            hint={saved > 0 ? "A new rate doesn't change existing bookings." : undefined}
            style={styles.rate}
          />
          <Card>
            <AmountRow label="An hour costs a surfer" cents={hour.totalCents} />
            <AmountRow label={`Less the service fee (${FEE_PERCENT}%)`} cents={hour.feeCents} />
            <Divider />
            <AmountRow strong label="You get" cents={hour.priceCents} />
          </Card>
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  rate: { minHeight: 64, fontFamily: font.bold, fontSize: textStyles.title.fontSize },
});
