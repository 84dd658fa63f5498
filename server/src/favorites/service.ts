// The queries here name no user: under `asUser`, the row rules do.

import type { User } from '@whichdoor/core/api/auth';
import type { Favorite, FavoriteInput } from '@whichdoor/core/api/favorites';
import type { Page } from '@whichdoor/core/api/fields';
import { refusal } from '@whichdoor/core/api/refusals';
import { FAVORITES_PER_PAGE, MAX_FAVORITES } from '@whichdoor/core/limits';
import { clampStamp } from '@whichdoor/core/stamps';
import { eq, ne, sql } from 'drizzle-orm';

import { asUser } from '../auth/as-user';
import type { CatalogueContext } from '../context';
import { takeTurn } from '../db/locks';
import { pagingBy, type Cursor } from '../db/paging';
import { byId } from '../db/rows';
import { favorites } from '../db/schema/saved';
import { checkProperty, loadProperties } from '../properties/queries';

const paging = pagingBy({
  time: favorites.lastOpenedAt,
  id: favorites.propertyId,
  first: 'newest',
  size: FAVORITES_PER_PAGE,
});

/** Last opened first. A hidden property is left out, and is back when it is listed again. */
export async function listFavorites(
  context: CatalogueContext,
  user: User,
  cursor?: Cursor,
): Promise<Page<Favorite>> {
  const rows = await asUser(context.db, user.id, (transaction) =>
    transaction
      .select()
      .from(favorites)
      .where(paging.after(cursor))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
  const page = paging.cut(rows, (row) => ({ time: row.lastOpenedAt, id: row.propertyId }));
  const ids = page.items.map((row) => row.propertyId);
  const properties = byId(await loadProperties(context, user, ids));

  const items = page.items.flatMap(({ propertyId, addedAt, lastOpenedAt }) => {
    const property = properties.get(propertyId);
    const times = { addedAt: addedAt.toISOString(), lastOpenedAt: lastOpenedAt.toISOString() };
    return property ? { ...property, ...times } : [];
  });
  return { ...page, items };
}

/** Saves a property, or records that a saved one was opened. That time never moves back. */
export async function putFavorite(
  { db, clock }: CatalogueContext,
  user: User,
  propertyId: string,
  input: FavoriteInput = {},
): Promise<void> {
  const now = clock.now();
  const lastOpenedAt = clampStamp(input.lastOpenedAt, now);
  await checkProperty(db, propertyId, user);

  await asUser(db, user.id, async (transaction) => {
    await takeTurn(transaction, `favorites:${user.id}`);
    const others = await transaction.$count(favorites, ne(favorites.propertyId, propertyId));
    if (others >= MAX_FAVORITES) throw refusal('favoritesFull');
    await transaction
      .insert(favorites)
      .values({ userId: user.id, propertyId, addedAt: now, lastOpenedAt })
      .onConflictDoUpdate({
        target: [favorites.userId, favorites.propertyId],
        set: { lastOpenedAt: sql`greatest(${favorites.lastOpenedAt}, ${lastOpenedAt})` },
      });
  });
}

export async function deleteFavorite(
  { db }: CatalogueContext,
  user: User,
  propertyId: string,
): Promise<void> {
  await asUser(db, user.id, (transaction) =>
    transaction.delete(favorites).where(eq(favorites.propertyId, propertyId)),
  );
}
