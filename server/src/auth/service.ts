import { authSubjectOf, type Session, type SignInAddress } from '@whichdoor/core/api/auth';
import { refusal } from '@whichdoor/core/api/refusals';
import {
  CODES_PER_ADDRESS,
  CODES_PER_NETWORK,
  WRONG_CODES_PER_ADDRESS,
  WRONG_CODES_PER_DAY,
  WRONG_CODES_PER_NETWORK,
} from '@whichdoor/core/rolling-limits';

import type { ServerContext } from '../context';
import { deliveryTo } from './code-delivery';
import { issueCode, redeemCode, type CodeHolder } from './codes';
import { keyedHash } from './hashing';
import { startSession } from './sessions';
import { isSuspended, suspendedRefusal } from './suspensions';
import { findOrCreateUser } from './users';
import type { Database } from '../db/database';
import { failAsUnavailable } from '../http/errors';
import { holdAllowance, spendAllowance } from '../limits/rolling-limit';

/** Who wants to sign in, and from where. */
interface Applicant {
  address: SignInAddress;
  network: string;
}

interface HashedApplicant extends CodeHolder {
  networkHash: string;
}

function hashApplicant(hashKey: string, { address, network }: Applicant): HashedApplicant {
  return {
    hashKey,
    addressHash: keyedHash(hashKey, authSubjectOf(address)),
    networkHash: keyedHash(hashKey, network),
  };
}

export async function requestCode(context: ServerContext, applicant: Applicant): Promise<void> {
  const deliver = deliveryTo(context, applicant.address);
  const hashed = hashApplicant(context.options.hashKey, applicant);
  const now = context.clock.now();

  const code = await context.db.transaction(async (transaction) => {
    await spendAllowance(transaction, CODES_PER_ADDRESS, hashed.addressHash, now);
    await spendAllowance(transaction, CODES_PER_NETWORK, hashed.networkHash, now);
    return issueCode(transaction, hashed, now);
  });
  await deliver(code).catch(failAsUnavailable("We couldn't send your code. Try again."));
}

/** Wrong tries count against the address and not the code, so a resend does not reset them. */
async function tryCode(
  transaction: Database,
  hashed: HashedApplicant,
  code: string,
  now: Date,
): Promise<boolean> {
  const own = [
    await holdAllowance(transaction, WRONG_CODES_PER_DAY, hashed.addressHash, now),
    await holdAllowance(transaction, WRONG_CODES_PER_ADDRESS, hashed.addressHash, now),
  ];
  const shared = await holdAllowance(transaction, WRONG_CODES_PER_NETWORK, hashed.networkHash, now);

  if (await redeemCode(transaction, hashed, code, now)) {
    for (const allowance of own) await allowance.reset();
    return true;
  }
  for (const allowance of [...own, shared]) await allowance.spend();
  return false;
}

export async function signIn(
  { db, clock, options }: ServerContext,
  applicant: Applicant,
  code: string,
): Promise<Session> {
  const hashed = hashApplicant(options.hashKey, applicant);
  const now = clock.now();

  const session = await db.transaction(async (transaction) => {
    // Throwing here would roll back the count of wrong tries.
    if (!(await tryCode(transaction, hashed, code, now))) return null;
    if (await isSuspended(transaction, hashed.addressHash)) {
      throw suspendedRefusal(options.supportEmail);
    }
    const user = await findOrCreateUser(transaction, authSubjectOf(applicant.address), now);
    return { token: await startSession(transaction, user.id, now), user };
  });
  if (!session) throw refusal('wrongCode');
  return session;
}
