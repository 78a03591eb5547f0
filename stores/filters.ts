import { create } from "zustand";
import { suggestedTypes, type SkillLevel, type VendorType } from "@/domain/people";
import type { LocalDate } from "@/domain/time";
import { onSignOut } from "./session";

/** Home's filters. The map sets the beach, and Book starts from the beach and the date. */
export interface Filters {
  level: SkillLevel | null;
  types: VendorType[];
  beachId: string | null;
  date: LocalDate | null;
  search: string;
}

const none: Filters = { level: null, types: [], beachId: null, date: null, search: "" };

export const useFilters = create<Filters>(() => none);

export const setFilters = (changes: Partial<Filters>) => useFilters.setState(changes);

export const clearFilters = () => setFilters(none);

export const chooseLevel = (level: SkillLevel | null) =>
  setFilters({ level, types: level ? suggestedTypes(level) : [] });

onSignOut(clearFilters);
