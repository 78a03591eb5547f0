import { OfflineNotice, Page, Section, Segments } from "@/components/ui";
import { Blackouts } from "@/components/vendor/schedule/Blackouts";
import { BookingRules } from "@/components/vendor/schedule/BookingRules";
import { Conflicts } from "@/components/vendor/schedule/Conflicts";
import { HOURS_HINT, WeeklyHours } from "@/components/vendor/schedule/WeeklyHours";
import { WithOwnProfile } from "@/components/vendor/WithOwnProfile";
import { useAddressedView } from "@/hooks/addressedView";

const PANES = [
  { value: "hours", label: "Hours" },
  { value: "blackouts", label: "Days off" },
  { value: "requests", label: "Rules" },
] as const;

export function Schedule() {
  const [pane, setPane] = useAddressedView(
    PANES.map(({ value }) => value),
    "hours",
  );
  const header = <Segments options={PANES} value={pane} onChange={setPane} />;
  return (
    <WithOwnProfile>
      {(profile, refresh) => (
        <Page header={header} onRefresh={refresh}>
          <OfflineNotice to="change your schedule" />
          {pane === "hours" && (
            <>
              <Conflicts conflicts={profile.conflicts} />
              <Section title="Weekly hours" hint={HOURS_HINT}>
                <WeeklyHours profile={profile} />
              </Section>
            </>
          )}
          {pane === "blackouts" && (
            <>
              <Blackouts profile={profile} />
              <Conflicts conflicts={profile.conflicts} />
            </>
          )}
          {pane === "requests" && <BookingRules profile={profile} />}
        </Page>
      )}
    </WithOwnProfile>
  );
}
