import { and, eq, isNull, sql } from "drizzle-orm";
import { searchForm } from "@/domain/text";
import { iso } from "@/domain/time";
import type { User } from "@/domain/wire/account";
import type { Person } from "@/domain/wire/common";
import type { Tx } from "@/server/context";
import { prepared } from "@/server/db/database";
import { type UserRow, users } from "@/server/db/schema/users";
import { publicThumbUrl } from "@/server/media/links";
import { signedOut } from "./tokens";

/** The columns that hold a name. They are always written together. */
export const named = (displayName: string) => ({
  displayName,
  searchName: searchForm(displayName),
});

export type PersonRow = Pick<UserRow, "id" | "displayName" | "avatarMediaId">;

export const avatarUrlOf = ({ avatarMediaId }: Pick<UserRow, "avatarMediaId">) =>
  avatarMediaId && publicThumbUrl(avatarMediaId);

/** All that other users see of a person. */
export const toPerson = (person: PersonRow): Person => ({
  id: person.id,
  displayName: person.displayName,
  avatarUrl: avatarUrlOf(person),
});

export const toUser = (user: UserRow): User => ({
  ...toPerson(user),
  email: user.email ?? "",
  role: user.role,
  skillLevel: user.skillLevel,
  notify: user.notify,
  pushTokens: user.pushTokens,
  createdAt: iso(user.createdAt),
});

const lock = prepared((db) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.id, sql.placeholder("id")), isNull(users.deletedAt)))
    .for("no key update")
    .prepare("lock_user"),
);

/** Locks the caller's own row. Where a vendor's row is locked too, this one comes first. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow> {
  const [user] = await lock(tx.db).execute({ id });
  if (!user) throw signedOut();
  return user;
}
