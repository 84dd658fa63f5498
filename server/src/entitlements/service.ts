import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { entitlements } from '../db/schema/entitlements';

export async function grantPro(db: Database, userId: string, now: Date): Promise<void> {
  await db
    .insert(entitlements)
    .values({ userId, source: 'grant', grantedAt: now })
    .onConflictDoNothing();
}

export async function revokePro(db: Database, userId: string): Promise<void> {
  await db.delete(entitlements).where(eq(entitlements.userId, userId));
}
