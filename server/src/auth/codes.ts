import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@whichdoor/core/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';

import { keyedHash } from './hashing';
import type { Database } from '../db/database';
import { signInCodes } from '../db/schema/accounts';

export interface CodeHolder {
  hashKey: string;
  addressHash: string;
}

function hashCode({ hashKey, addressHash }: CodeHolder, code: string): string {
  return keyedHash(hashKey, `${addressHash}:${code}`);
}

/** Makes a code that replaces any earlier one for the address. */
export async function issueCode(db: Database, holder: CodeHolder, now: Date): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const issued = {
    codeHash: hashCode(holder, code),
    expiresAt: addMinutes(now, SIGN_IN_CODE_MINUTES),
  };
  await db
    .insert(signInCodes)
    .values({ addressHash: holder.addressHash, ...issued })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: issued });
  return code;
}

/** Uses the code up if it is right, and says whether it was. */
export async function redeemCode(
  db: Database,
  holder: CodeHolder,
  code: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.addressHash, holder.addressHash),
        eq(signInCodes.codeHash, hashCode(holder, code)),
        gt(signInCodes.expiresAt, now),
      ),
    );
  return rowCount === 1;
}
