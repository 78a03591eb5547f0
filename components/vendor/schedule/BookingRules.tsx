import { Chip, ChipRow, RowGroup, Section, SwitchRow } from "@/components/ui";
import type { OwnProfile } from "@/domain/wire/vendors";
import { useOnline } from "@/hooks/connection";
import { useUpdateProfile } from "@/hooks/ownProfile";
import { spanLabel } from "@/utils/hours";

const SETTINGS = [
  {
    name: "noticeMin",
    title: "Notice",
    hint: "Starts sooner than this aren't offered.",
    choices: [0, 120, 360, 720, 1440, 2880],
  },
  {
    name: "bufferMin",
    title: "Gap between sessions",
    hint: "Kept free before and after each booking, to drive between beaches.",
    choices: [0, 30, 60, 120],
  },
] as const;

/** Auto-accept, notice and gap. Each is saved as it is chosen. */
export function BookingRules({ profile }: { profile: OwnProfile }) {
  const disabled = !useOnline();
  const update = useUpdateProfile();
  const shown = { ...profile, ...(update.isPending && update.variables) };

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="zap"
          title="Instant book"
          subtitle={
            shown.autoAccept
              ? "Bookings are confirmed and charged as soon as a surfer pays."
              : "Off: you have up to 24 hours to accept or decline each request."
          }
          value={shown.autoAccept}
          disabled={disabled}
          onChange={(autoAccept) => update.mutate({ autoAccept })}
        />
      </RowGroup>
      {SETTINGS.map(({ name, title, hint, choices }) => (
        <Section key={name} title={title} hint={hint}>
          <ChipRow wrap label={title}>
            {[...new Set([...choices, profile[name]])]
              .sort((a, b) => a - b)
              .map((minutes) => (
                <Chip
                  key={minutes}
                  label={minutes === 0 ? "None" : spanLabel(minutes)}
                  selected={minutes === shown[name]}
                  disabled={disabled}
                  onPress={() => update.mutate({ [name]: minutes })}
                />
              ))}
          </ChipRow>
        </Section>
      ))}
    </>
  );
}
