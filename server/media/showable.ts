import { sql } from "drizzle-orm";

/** Selects a `Showable` from `media` as JSON, for a statement that gathers several. */
export const showableJson = sql`json_build_object('id', media.id, 'kind', media.kind,
  'placeholder', media.placeholder, 'width', media.width, 'height', media.height,
  'durationMs', media.duration_ms)`;
