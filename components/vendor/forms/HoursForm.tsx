import { Blackouts } from "@/components/vendor/schedule/Blackouts";
import { Conflicts } from "@/components/vendor/schedule/Conflicts";
import { HOURS_HINT, WeeklyHours } from "@/components/vendor/schedule/WeeklyHours";
import { FormPage, type FormProps } from "./FormPage";

export function HoursForm({ profile, flow }: FormProps) {
  return (
    <FormPage
      flow={flow}
      title="When are you free?"
      hint={HOURS_HINT}
      missing={profile.missing.includes("availability")}
    >
      <WeeklyHours profile={profile} />
      <Blackouts profile={profile} />
      <Conflicts conflicts={profile.conflicts} />
    </FormPage>
  );
}
