import type { Logger } from 'pino';

import type { DatabasePool } from './db/database';
import type { ProPolicy } from './entitlements/pro-policy';
import type { AppStore, PlayStore } from './entitlements/stores';
import type { MediaFolder } from './media/media-folder';
import type { Mailer, SmsSender } from './messaging/senders';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface ServerOptions {
  /** Keys the hashes of sign-in addresses, IP addresses and codes. */
  hashKey: string;
  supportEmail: string;
  requestsPerMinute: number;
  /** How many proxies stand in front of the server. */
  trustedProxies: number;
  phoneCountries: string[];
  /** Without one, the free edition's routes are closed. */
  residentServiceKey?: string;
}

/** What the catalogue needs, with or without HTTP in front of it. */
export interface CatalogueContext {
  db: DatabasePool;
  media: MediaFolder;
  clock: Clock;
}

/** The server's outside world. Each entry point hands in its own. */
export interface ServerContext extends CatalogueContext {
  logger: Logger;
  mailer: Mailer;
  sms?: SmsSender;
  appStore?: AppStore;
  playStore?: PlayStore;
  /** Who has Pro. Without one it is `paidPro`. */
  proPolicy?: ProPolicy;
  options: ServerOptions;
}
