import type { networkInterfaces } from 'node:os';

/** The RFC 1918 ranges in order of preference. VPNs and Docker bridges use the last two. */
const PRIVATE_RANGE_PATTERNS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** Returns a private IPv4 address, so that the dev API never listens on a public one by default. */
export function selectLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string {
  const entries = Object.values(interfaces).flatMap((interfaceEntries) => interfaceEntries ?? []);
  for (const pattern of PRIVATE_RANGE_PATTERNS) {
    const entry = entries.find(({ address }) => pattern.test(address));
    if (entry) return entry.address;
  }
  throw new Error(
    "This computer has no private IPv4 address: join the phone's Wi-Fi, or set LAN_ADDRESS.",
  );
}
