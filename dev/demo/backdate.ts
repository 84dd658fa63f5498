import type { ServerContext } from '@whichdoor/server/context';
import { subDays } from 'date-fns';

/** The same server with its clock set back, so that demo data has a history. */
export function daysAgo(context: ServerContext, days: number): ServerContext {
  return { ...context, clock: { now: () => subDays(context.clock.now(), days) } };
}
