import type { PinLabel } from '@whichdoor/core/api/maps';

/** Names the building at `index`, of `count` on the site. */
export type Labeling = (index: number, count: number) => PinLabel;

/** Plans skip I and O, which read as digits. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

function range(first: number, count: number): string {
  return `${first}-${first + count - 1}`;
}

export const LABELINGS = {
  ranges: (index) => ({ building: `${index + 1}`, units: range((index + 1) * 100 + 1, 16) }),
  numbers: (index) => ({ building: `${index + 1}` }),
  lots: (index) => ({ units: `${index + 1}` }),
  letters: (index) => {
    const first = 101 + index * 12;
    return { building: LETTERS.charAt(index), units: `${range(first, 6)}, ${range(first + 6, 6)}` };
  },
  sections: (index, count) => {
    const perSection = count / 2;
    const section = index < perSection ? 'West' : 'East';
    const number = (index % perSection) + 1;
    return { building: `${section} ${number}`, units: range(number * 100 + 1, 12) };
  },
} satisfies Record<string, Labeling>;
