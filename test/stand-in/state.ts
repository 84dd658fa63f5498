import { limitRefusal } from '@whichdoor/core/rolling-limits';

/** What the real server keeps in PostgreSQL. Rows that belong to a user carry a `userId`. */
export function createState(clock) {
  return {
    clock,
    inbox: [],
    codes: new Map(),
    limitUses: new Map(),
    users: [],
    sessions: [],
    entitlements: [],
    properties: [],
    maps: [],
    surveys: [],
    residents: new Map(),
    favorites: [],
    notes: [],
    uploads: [],
  };
}

let idCount = 0;

export function newId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function timeNow(state) {
  return state.clock.now().toISOString();
}

/** A copy sorted by a time. Where the clock stood still, the row added last is the newest. */
export function newestFirst(rows, field) {
  return [...rows].reverse().sort((a, b) => Date.parse(b[field]) - Date.parse(a[field]));
}

/** The cursor names the last row of the page before, which may since have stopped being wanted. */
export function pageAfter(cursor, rows, size, isWanted = () => true) {
  const rest = rows.slice(rows.findIndex((row) => row.id === cursor) + 1).filter(isWanted);
  const items = rest.slice(0, size);
  return rest.length > size ? { items, nextCursor: items.at(-1).id } : { items };
}

export function holdAllowance(state, limit, holder) {
  const key = `${limit.name}:${holder}`;
  const now = state.clock.now().getTime();
  const expiries = (state.limitUses.get(key) ?? []).filter((expiry) => expiry > now);
  const refillsAt = new Date(expiries[0] ?? now + limit.windowMs);
  if (expiries.length >= limit.uses) throw limitRefusal(limit, refillsAt);
  return {
    left: limit.uses - expiries.length,
    refillsAt,
    spend: () => state.limitUses.set(key, [...expiries, now + limit.windowMs]),
    reset: () => state.limitUses.delete(key),
  };
}

/** A row in a schema's shape, with null for each field that it lacks, as a database gives. */
export function fillWithNulls(schema, row) {
  const fields = Object.keys(schema.shape).map((name) => [name, row[name] ?? null]);
  return schema.parse(Object.fromEntries(fields));
}
