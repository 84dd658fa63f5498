import type { ServerContext } from '@whichdoor/server/context';
import { subDays } from 'date-fns';

/** Returns `context` with a clock that runs `ageDays` behind, so that rows get past timestamps. */
export function backdateContext(context: ServerContext, ageDays: number): ServerContext {
  return { ...context, clock: { now: () => subDays(context.clock.now(), ageDays) } };
}
