import { sql } from "drizzle-orm";
import { ratingAverage } from "@/domain/people";
import type { VendorCard } from "@/domain/wire/browse";
import { type PersonRow, toPerson } from "@/server/auth/people";
import { users } from "@/server/db/schema/users";
import { type VendorRow, vendors } from "@/server/db/schema/vendors";
import { publicThumbUrl } from "@/server/media/links";

/** Selected from vendors joined to users. */
export const cardColumns = {
  id: vendors.id,
  displayName: users.displayName,
  avatarMediaId: users.avatarMediaId,
  isSample: users.isSample,
  type: vendors.type,
  hourlyRateCents: vendors.hourlyRateCents,
  starTotal: vendors.starTotal,
  ratingCount: vendors.ratingCount,
  autoAccept: vendors.autoAccept,
  coverMediaId: vendors.coverMediaId,
  coverPlaceholder: sql<
    string | null
  >`(select placeholder from media where media.id = vendors.cover_media_id)`,
};

export type CardRow = PersonRow &
  Pick<
    VendorRow,
    "type" | "hourlyRateCents" | "starTotal" | "ratingCount" | "autoAccept" | "coverMediaId"
  > & {
    isSample: boolean;
    coverPlaceholder: string | null;
  };

/** `type` is null only for a vendor who is hidden for lack of one. */
export const toCard = (row: CardRow): Omit<VendorCard, "type"> & Pick<CardRow, "type"> => ({
  ...toPerson(row),
  type: row.type,
  hourlyRateCents: row.hourlyRateCents,
  ratingAvg: ratingAverage(row.starTotal, row.ratingCount),
  ratingCount: row.ratingCount,
  photoUrl: row.coverMediaId && publicThumbUrl(row.coverMediaId),
  photoPlaceholder: row.coverPlaceholder,
  instantBook: row.autoAccept,
  isSample: row.isSample,
});
