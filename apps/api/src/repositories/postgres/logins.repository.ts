import { eq, sql } from "drizzle-orm";
import { fleets } from "../../db/schema/fleets";
import { codes, sessions, users } from "../../db/schema/logins";
import { invites, members } from "../../db/schema/people";
import type { Connection } from "../../db/connection";
import type { LoginRepos } from "../store";
import { postgresTable } from "./table.repository";

const accountIds = sql<string[]>`array(
  select a.id from accounts a where a.fleet_id = members.fleet_id and a.authorized_driver_id = members.id
)`;

export function postgresLogins(db: Connection): LoginRepos {
  const callerByToken = db
    .drizzle()
    .select({ session: sessions, user: users, member: members, fleet: fleets, accountIds })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(fleets, eq(fleets.id, members.fleetId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("caller_by_token");

  return {
    users: postgresTable(db, users),
    sessions: postgresTable(db, sessions),
    codes: postgresTable(db, codes),
    async findCaller(tokenHash) {
      const [found] = await callerByToken.execute({ tokenHash });
      if (!found) return undefined;
      const { session, user, member, fleet } = found;
      return { session, user, membership: member && fleet && { member, fleet, accountIds: found.accountIds } };
    },
    async fleetOfInvite(code) {
      const [invite] = await db
        .drizzle()
        .select({ fleetId: invites.fleetId })
        .from(invites)
        .where(eq(invites.code, code));
      return invite?.fleetId;
    },
  };
}
