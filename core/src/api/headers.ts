/** On every reply, so that a phone can tell how far off its own clock is. */
export const SERVER_TIME_HEADER = 'Server-Time';

/** The allowance travels in headers so that every "not found" body is the same. */
export const LOOKUPS_LEFT_HEADER = 'Lookups-Left';
/** Sent once no lookups are left. */
export const NEXT_LOOKUP_HEADER = 'Next-Lookup-At';
