import type { User } from '@whichdoor/core/api/auth';
import { desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { holdAccount } from '../auth/users';
import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { properties } from '../db/schema/properties';
import { decisions, uploads } from '../db/schema/uploads';

type Decision = Omit<typeof decisions.$inferInsert, 'moderatorId' | 'at'>;

/** Makes a moderator's change and records it in one transaction, so neither exists alone. */
export async function decide(
  { db, clock }: CatalogueContext,
  moderator: User,
  change: (transaction: Database, now: Date) => Promise<Decision>,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (transaction) => {
    await holdAccount(transaction, moderator.id);
    const decision = await change(transaction, now);
    await transaction.insert(decisions).values({ ...decision, moderatorId: moderator.id, at: now });
  });
}

/** A person is null once they have deleted their account. */
export interface DecisionRecord {
  at: Date;
  moderator: string | null;
  action: string;
  property: string | null;
  uploader: string | null;
  detail: string | null;
}

export function listLatestDecisions(db: Database, count: number): Promise<DecisionRecord[]> {
  const uploaders = alias(users, 'uploaders');
  return db
    .select({
      at: decisions.at,
      moderator: users.authSubject,
      action: decisions.action,
      property: properties.name,
      uploader: uploaders.authSubject,
      detail: decisions.detail,
    })
    .from(decisions)
    .leftJoin(users, eq(users.id, decisions.moderatorId))
    .leftJoin(properties, eq(properties.id, decisions.propertyId))
    .leftJoin(uploads, eq(uploads.id, decisions.uploadId))
    .leftJoin(uploaders, eq(uploaders.id, uploads.userId))
    .orderBy(desc(decisions.id))
    .limit(count);
}
