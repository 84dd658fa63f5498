import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { favorites, notes } from './schema/saved';

/**
 * Owners and superusers bypass row rules, so drivers' queries run as a plain role. Roles are shared
 * by the whole cluster, so each login has its own: no other deployment's login is a member of it.
 */
const DRIVER_ROLE = sql`('whichdoor_driver_' || session_user)::name`;

/** Runs at every start and not as a migration, since a restored dump brings no roles with it. */
export async function provideDriverRole(db: Database): Promise<void> {
  await db.execute(sql`
    do $$
    declare
      driver name := ${DRIVER_ROLE};
    begin
      begin
        if not exists (select from pg_roles where rolname = driver) then
          execute format('create role %I', driver);
        end if;
        if not pg_has_role(driver, 'usage') then
          execute format('grant %I to session_user', driver);
        end if;
      exception when duplicate_object or unique_violation then
        null; -- Another database's migration got there first.
      end;
      execute format('grant select, insert, update, delete on ${favorites}, ${notes} to %I', driver);
    end $$
  `);
}

/** For the rest of the transaction, only this user's favorites and notes exist. */
export async function assumeDriverRole(transaction: Database, userId: string): Promise<void> {
  await transaction.execute(sql`
    select set_config('role', ${DRIVER_ROLE}, true), set_config('whichdoor.user_id', ${userId}, true)
  `);
}
