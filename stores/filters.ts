import { create } from "zustand";
import { suggestedTypes, VENDOR_TYPES, type SkillLevel, type VendorType } from "@/domain/people";
import type { LocalDate } from "@/domain/time";
import { userStorage } from "@/services/userStorage";
import { onSignIn, onSignOut, useSession } from "./session";

/** Home's filters. The map sets the beach, and Book starts from the beach and the date. */
export interface Filters {
  level: SkillLevel | null;
  types: VendorType[];
  beachId: string | null;
  date: LocalDate | null;
  search: string;
}

export const noFilters: Filters = { level: null, types: [], beachId: null, date: null, search: "" };

export const useFilters = create<Filters>(() => noFilters);

const STORAGE_KEY = "filters";

export function setFilters(changes: Partial<Filters>) {
  useFilters.setState(changes);
  // A date or a search is for one visit. The rest is where Home opens next time.
  const { level, types, beachId } = useFilters.getState();
  const { user } = useSession.getState();
  if (!user) return;
  userStorage(user.id)
    .setItem(STORAGE_KEY, JSON.stringify({ level, types, beachId }))
    .catch(() => undefined);
}

export const clearFilters = () => setFilters(noFilters);

export const chooseLevel = (level: SkillLevel | null) =>
  setFilters({ level, types: level ? suggestedTypes(level) : [] });

export function toggleType(type: VendorType) {
  const { types } = useFilters.getState();
  const wanted = (each: VendorType) => types.includes(each) !== (each === type);
  setFilters({ level: null, types: VENDOR_TYPES.filter(wanted) });
}

/** A level only suggests types, so a search by name looks past them. */
export const typesInForce = ({ level, types, search }: Filters) =>
  level && search.trim() ? [] : types;

export const isFiltered = ({ types, beachId, date, search }: Filters) =>
  Boolean(types.length > 0 || beachId || date || search);

onSignIn(async (user) => {
  const saved = await userStorage(user.id).getItem(STORAGE_KEY);
  if (saved) useFilters.setState(JSON.parse(saved));
});

onSignOut(clearFilters);
