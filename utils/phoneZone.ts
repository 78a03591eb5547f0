import { DateTime } from "luxon";
import { ZONE } from "@/domain/time";

/** Whether at this instant the phone's clock reads otherwise than San Diego's. */
export function phoneZoneDiffers(at: number) {
  const onPhone = DateTime.fromMillis(at);
  return onPhone.offset !== onPhone.setZone(ZONE).offset;
}
