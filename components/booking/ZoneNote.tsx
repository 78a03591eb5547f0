import { Notice } from "@/components/ui";
import { onSanDiegoTime } from "@/utils/zone";

/** Says whose clock the times are on, if at this instant the phone's clock reads otherwise. */
export function ZoneNote({ at }: { at: number }) {
  return onSanDiegoTime(at) ? null : (
    <Notice icon="globe" message="All times are San Diego time." />
  );
}
