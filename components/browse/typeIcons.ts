import type { IconName } from "@/components/ui";
import type { VendorType } from "@/domain/people";

export const typeIcons: Record<VendorType, IconName> = {
  instructor: "life-buoy",
  photographer: "camera",
  videographer: "video",
  coach: "trending-up",
};
