import type { PropertyMap } from '@whichdoor/core/api/maps';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatRelative } from 'date-fns/formatRelative';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

const FEET_PER_METER = 3.28084;
const FEET_PER_MILE = 5280;
const BYTES_PER_MEGABYTE = 1024 * 1024;

type Time = Date | string | number;

interface Address {
  street: string;
  city: string | null;
  region: string | null;
  postalCode: string | null;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatCount(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : plural}`;
}

export function formatDistance(meters: number): string {
  const feet = meters * FEET_PER_METER;
  const roundedFeet = Math.max(50, Math.round(feet / 50) * 50);
  if (roundedFeet < 1000) return `${roundedFeet} ft`;

  const miles = feet / FEET_PER_MILE;
  return miles < 9.95 ? `${miles.toFixed(1)} mi` : `${formatNumber(Math.round(miles))} mi`;
}

export function formatMegabytes(bytes: number): string {
  return `${(bytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

export function formatShortAddress({ street, city }: Address): string {
  return city ? `${street}, ${city}` : street;
}

export function formatFullAddress(address: Address): string {
  const stateAndZip = [address.region, address.postalCode].filter(Boolean).join(' ');
  return [formatShortAddress(address), stateAndZip].filter(Boolean).join(', ');
}

export function formatMonth(time: Time): string {
  return format(time, 'MMM yyyy');
}

/** Returns the page counter for `map`, or undefined when it is the only item in `maps`. */
export function formatMapPage(map: PropertyMap, maps: PropertyMap[]): string | undefined {
  if (maps.length < 2) return undefined;
  const version = map.isCurrent ? 'Current' : `Older, ${formatMonth(map.addedAt)}`;
  return `${maps.indexOf(map) + 1} / ${maps.length} · ${version}`;
}

/** Retry times are rounded up, so that a retry at the displayed minute succeeds. */
function roundUpToMinute(time: Time): Date {
  return roundToNearestMinutes(time, { roundingMethod: 'ceil' });
}

export function formatTime(time: Time): string {
  return format(roundUpToMinute(time), 'h:mm a');
}

/** Returns, for example, "tomorrow at 6:14 AM". */
export function formatRelativeTime(time: Time, now: Time): string {
  return formatRelative(roundUpToMinute(time), now);
}

export function formatDateTime(time: Time): string {
  return format(roundUpToMinute(time), "MMMM d, yyyy 'at' h:mm a");
}

export function formatRecentDay(time: Time, now: Time): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo <= 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < 7) return format(time, 'EEE');
  return daysAgo < 365 ? format(time, 'MMM d') : formatMonth(time);
}
