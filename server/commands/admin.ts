import { eq, isNull } from "drizzle-orm";
import { emailProblem, normalEmail } from "@/domain/text";
import { named } from "@/server/auth/people";
import { systemClock } from "@/server/clock";
import { openDatabase } from "@/server/db/open";
import { users } from "@/server/db/schema/users";
import { createLog } from "@/server/log";
import { readStorageSettings } from "@/server/settings";

export async function addAdmin(typed: string) {
  const problem = emailProblem(typed);
  if (problem) throw new Error(problem);
  const email = normalEmail(typed);
  const settings = readStorageSettings(process.env);
  const database = await openDatabase(settings, createLog(settings.logLevel));
  try {
    const admin = { role: "admin" as const, ...named("Lineup Admin") };
    await database.db
      .insert(users)
      .values({ email, createdAt: systemClock.now(), ...admin })
      .onConflictDoUpdate({ target: users.email, set: admin, setWhere: isNull(users.role) });
    const [user] = await database.db.select().from(users).where(eq(users.email, email));
    // A surfer or vendor may have bookings and money in play, which an admin could not reach.
    if (user?.role !== "admin") {
      throw new Error(
        `${email} is a ${user?.role}, and a role can't be changed. Use another email.`,
      );
    }
    console.log(`${email} is an admin, and signs in with a code like anyone else.`);
  } finally {
    await database.close();
  }
}
