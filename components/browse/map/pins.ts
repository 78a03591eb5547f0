import type { Beach } from "@/domain/wire/beaches";
import { counted } from "@/domain/wording";

export interface MapProps {
  beaches: Beach[];
  selectedId: string | null;
  onSelect: (beachId: string) => void;
}

export const pinLabel = (beach: Beach) => `${beach.name}, ${counted(beach.vendorCount, "vendor")}`;
