import { like, or } from "drizzle-orm";
import { normalEmail, searchForm } from "@/domain/text";
import { containing } from "@/server/db/database";
import { users } from "@/server/db/schema/users";

/** Matches part of a name or an email, as literal text in any letter case. */
export const isPersonCalled = (text: string) =>
  or(
    like(users.searchName, containing(searchForm(text))),
    like(users.email, containing(normalEmail(text))),
  );
