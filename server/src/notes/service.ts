// The queries here name no user: under `asUser`, the row rules do.

import type { User } from '@whichdoor/core/api/auth';
import { ApiError } from '@whichdoor/core/api/errors';
import type { Note, NoteInput } from '@whichdoor/core/api/notes';
import { clampStamp, writeWins } from '@whichdoor/core/stamps';
import { desc, eq } from 'drizzle-orm';

import { asUser } from '../auth/as-user';
import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { onlyRow } from '../db/rows';
import { notes } from '../db/schema/saved';
import { checkProperty } from '../properties/queries';

type NoteRow = typeof notes.$inferSelect;

function toNote({ id, propertyId, text, deleted, updatedAt }: NoteRow): Note {
  return { id, propertyId, text, deleted, updatedAt: updatedAt.toISOString() };
}

async function selectNote(transaction: Database, propertyId: string): Promise<NoteRow | undefined> {
  const [row] = await transaction.select().from(notes).where(eq(notes.propertyId, propertyId));
  return row;
}

/** Deletions included, so that the driver's other phones learn of them. */
export async function listNotes({ db }: CatalogueContext, user: User): Promise<Note[]> {
  const rows = await asUser(db, user.id, (transaction) =>
    transaction.select().from(notes).orderBy(desc(notes.updatedAt)),
  );
  return rows.map(toNote);
}

export async function requireNote(
  { db }: CatalogueContext,
  user: User,
  propertyId: string,
): Promise<Note> {
  const row = await asUser(db, user.id, (transaction) => selectNote(transaction, propertyId));
  if (!row || row.deleted) throw new ApiError('not_found', 'You have no note on this property.');
  return toNote(row);
}

/** Gives the note that won. A hidden property takes writes too, so that no offline edit is lost. */
async function writeNote(
  { db, clock }: CatalogueContext,
  user: User,
  propertyId: string,
  write: { text: string; deleted: boolean; updatedAt?: string },
): Promise<Note> {
  const change = { ...write, updatedAt: clampStamp(write.updatedAt, clock.now()) };
  await checkProperty(db, propertyId);

  return asUser(db, user.id, async (transaction) => {
    await takeTurn(transaction, `notes:${user.id}`);
    const stored = await selectNote(transaction, propertyId);
    if (stored && !writeWins(change.updatedAt, stored.updatedAt)) return toNote(stored);

    const rows = await transaction
      .insert(notes)
      .values({ ...change, userId: user.id, propertyId })
      .onConflictDoUpdate({ target: [notes.userId, notes.propertyId], set: change })
      .returning();
    return toNote(onlyRow(rows));
  });
}

export function putNote(
  context: CatalogueContext,
  user: User,
  propertyId: string,
  input: NoteInput,
): Promise<Note> {
  return writeNote(context, user, propertyId, { ...input, deleted: false });
}

export function deleteNote(
  context: CatalogueContext,
  user: User,
  propertyId: string,
  updatedAt?: string,
): Promise<Note> {
  return writeNote(context, user, propertyId, { text: '', deleted: true, updatedAt });
}
