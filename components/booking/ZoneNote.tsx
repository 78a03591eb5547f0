import { DateTime } from "luxon";
import { Notice } from "@/components/ui";
import { ZONE } from "@/domain/time";

/** Says whose clock the times are on, if at this instant the phone's clock reads otherwise. */
export function ZoneNote({ at }: { at: number }) {
  const onPhone = DateTime.fromMillis(at);
  if (onPhone.offset === onPhone.setZone(ZONE).offset) return null;
  return <Notice icon="globe" message="All times are San Diego time." />;
}
