import { DateTime } from "luxon";
import { ZONE } from "@/domain/time";

/** Whether, at this instant, the phone's clock reads the same as San Diego's. */
export function onSanDiegoTime(at: number) {
  const onPhone = DateTime.fromMillis(at);
  return onPhone.offset === onPhone.setZone(ZONE).offset;
}

export const zoneSuffix = (instant: number) => (onSanDiegoTime(instant) ? "" : " · San Diego time");
