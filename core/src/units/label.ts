/** A number, or a run of capital letters. */
export type Part = number | string;

/** What counts in a unit's or building's name: "a-0101" and "A101" are both ['A', 101]. */
export type Label = Part[];

export const PART_PATTERN = /\d+|\p{L}+|½/gu;

export function toPart(text: string): Part {
  return /^\d/.test(text) ? Number(text) : text.toUpperCase();
}

export function toLabel(text: string): Label {
  return (text.match(PART_PATTERN) ?? []).map(toPart);
}

export function isNumber(part: Part | undefined): part is number {
  return typeof part === 'number';
}

export function isLetter(part: Part | undefined): boolean {
  return typeof part === 'string' && /^[A-Z]$/.test(part);
}

export function isWord(part: Part | undefined): boolean {
  return typeof part === 'string' && part.length > 1;
}

export function startsWith(label: Label, start: Label): boolean {
  return start.length > 0 && start.every((part, index) => part === label[index]);
}

export function isSameLabel(one: Label, other: Label): boolean {
  return one.length === other.length && startsWith(one, other);
}

/** How far one counts from a part to another. NaN where there is no counting, as from 4 to B. */
export function stepsBetween(from: Part | undefined, to: Part | undefined): number {
  if (isNumber(from) && isNumber(to)) return to - from;
  if (isLetter(from) && isLetter(to)) return String(to).charCodeAt(0) - String(from).charCodeAt(0);
  return from === to ? 0 : NaN;
}

/** The steps for each part, or null if the two labels are not of one form. */
export function stepsBetweenLabels(from: Label, to: Label): number[] | null {
  const steps = to.map((part, index) => stepsBetween(from[index], part));
  return from.length === to.length && !steps.includes(NaN) ? steps : null;
}
