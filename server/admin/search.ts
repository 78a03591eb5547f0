import { eq, like, or } from "drizzle-orm";
import { normalEmail, searchForm } from "@/domain/text";
import { Id } from "@/domain/wire/common";
import { containing } from "@/server/db/database";
import { users } from "@/server/db/schema/users";

/** Matches an id, or part of a name or an email, as literal text in any letter case. */
export const isPerson = (text: string) =>
  Id.safeParse(text).success
    ? eq(users.id, text)
    : or(
        like(users.searchName, containing(searchForm(text))),
        like(users.email, containing(normalEmail(text))),
      );
