import { emailSchema, type User } from '@whichdoor/core/api/auth';
import { ApiError, parseInput } from '@whichdoor/core/api/errors';
import { resIdSchema } from '@whichdoor/core/api/residents';
import { phoneSchema } from '@whichdoor/core/phone';
import type { Command } from 'commander';
import { z } from 'zod';

import { deleteAccount } from '../account/deletion';
import { keyedHash } from '../auth/hashing';
import { liftSuspension, suspend } from '../auth/suspensions';
import { findOrCreateUser, findUser, grantModerator, setRole } from '../auth/users';
import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { grantPro, revokePro } from '../entitlements/service';
import { listLatestDecisions } from '../moderation/decisions';
import { listLookups } from '../residents/lookups';
import { readHashKey } from '../settings';

interface AccountCommand {
  name: string;
  description: string;
  /** Gives the line to print. */
  run(context: CatalogueContext, authSubject: string): Promise<string>;
}

function parseAuthSubject(address: string): string {
  const looksLikePhone = /^[\d\s()+.-]+$/.test(address);
  return parseInput(looksLikePhone ? phoneSchema : emailSchema, address);
}

async function requireUser(db: Database, authSubject: string): Promise<User> {
  const user = await findUser(db, authSubject);
  if (!user) throw new ApiError('not_found', `${authSubject} has no account.`);
  return user;
}

function hashAddress(authSubject: string): string {
  return keyedHash(readHashKey(process.env), authSubject);
}

const ACCOUNT_COMMANDS: AccountCommand[] = [
  {
    name: 'grant-moderator',
    description: 'let an account review uploads and correct properties',
    async run({ db, clock }, authSubject) {
      await grantModerator(db, authSubject, clock.now());
      return `${authSubject} is a moderator.`;
    },
  },
  {
    name: 'revoke-moderator',
    description: 'make a moderator an ordinary user again',
    async run({ db }, authSubject) {
      await setRole(db, await requireUser(db, authSubject), 'user');
      return `${authSubject} is not a moderator.`;
    },
  },
  {
    name: 'grant-pro',
    description: 'give an account Pro without a purchase',
    async run({ db, clock }, authSubject) {
      const user = await findOrCreateUser(db, authSubject, clock.now());
      await grantPro(db, user.id, clock.now());
      return `${authSubject} has Pro.`;
    },
  },
  {
    name: 'revoke-pro',
    description: 'take Pro away from an account',
    async run({ db }, authSubject) {
      const user = await requireUser(db, authSubject);
      await revokePro(db, user.id);
      return user.role === 'moderator'
        ? `${authSubject} keeps Pro only while they are a moderator.`
        : `${authSubject} no longer has Pro.`;
    },
  },
  {
    name: 'suspend',
    description: 'block an address, even if its account is deleted and made again',
    async run({ db, clock }, authSubject) {
      await suspend(db, { authSubject, addressHash: hashAddress(authSubject) }, clock.now());
      return `${authSubject} is suspended.`;
    },
  },
  {
    name: 'unsuspend',
    description: 'undo a suspension',
    async run({ db }, authSubject) {
      const wasSuspended = await liftSuspension(db, hashAddress(authSubject));
      return `${authSubject} ${wasSuspended ? 'is no longer' : 'was not'} suspended.`;
    },
  },
  {
    name: 'delete-account',
    description: "delete an account and its data at its owner's request; cannot be undone",
    async run(context, authSubject) {
      const user = await requireUser(context.db, authSubject);
      await deleteAccount({ ...context, options: { hashKey: readHashKey(process.env) } }, user);
      return `The account of ${authSubject} is deleted.`;
    },
  },
];

const countSchema = z.coerce.number('--last takes a whole number above 0.').int().min(1);

function printTable(rows: object[], whenEmpty: string): void {
  if (rows.length === 0) console.log(whenEmpty);
  else console.table(rows);
}

export function addAccountCommands(
  program: Command,
  openContext: () => Promise<CatalogueContext>,
): void {
  for (const { name, description, run } of ACCOUNT_COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument('<address>', 'an email address or a phone number')
      .action(async (address: string) => {
        const authSubject = parseAuthSubject(address);
        console.log(await run(await openContext(), authSubject));
      });
  }

  program
    .command('lookups')
    .description('show who looked a resident up, and when')
    .argument('<resid>', "the resident's ID")
    .action(async (text: string) => {
      const resId = parseInput(resIdSchema, text);
      const { db } = await openContext();
      printTable(await listLookups(db, resId), `Nobody has looked up ${resId}.`);
    });

  program
    .command('decisions')
    .description('show what moderators decided, and whose uploads they were')
    .option('--last <count>', 'how many to show', '50')
    .action(async ({ last }: { last: string }) => {
      const count = parseInput(countSchema, last);
      const { db } = await openContext();
      printTable(await listLatestDecisions(db, count), 'No moderator has decided anything yet.');
    });
}
