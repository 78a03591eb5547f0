import { create } from "zustand";
import { suggestedTypes, VENDOR_TYPES, type SkillLevel, type VendorType } from "@/domain/people";
import { type LocalDate, MINUTE } from "@/domain/time";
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
/** A date or a search lasts for one visit, reloads included. The rest is where Home opens next time. */
const VISIT_MS = 30 * MINUTE;

export function setFilters(changes: Partial<Filters>) {
  useFilters.setState(changes);
  const { user } = useSession.getState();
  if (!user) return;
  userStorage(user.id)
    .setItem(STORAGE_KEY, JSON.stringify({ ...useFilters.getState(), savedAt: Date.now() }))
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
  if (!saved) return;
  const { savedAt = 0, date, search, ...lasting } = JSON.parse(saved);
  useFilters.setState(Date.now() - savedAt < VISIT_MS ? { ...lasting, date, search } : lasting);
});

onSignOut(clearFilters);
