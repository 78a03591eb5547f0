import { openEmbedded } from "@/server/db/embedded";

/** A new, migrated database that nothing else uses. */
export const openTestDatabase = () => openEmbedded();
