import { isLetter, isNumber, PART_PATTERN, stepsBetweenLabels, toLabel, toPart } from './label';

function advancePart(written: string, steps: number): string | null {
  if (steps === 0) return written;
  const part = toPart(written);
  if (isNumber(part)) {
    const digits = written.startsWith('0') ? written.length : 0;
    return part + steps > 0 ? String(part + steps).padStart(digits, '0') : null;
  }
  const letter = String.fromCharCode(part.charCodeAt(0) + steps);
  return isLetter(letter) ? letter : null;
}

/** Counts each part on by its steps and keeps the rest as written. Null below 1 or past Z. */
export function advance(text: string, steps: number[]): string | null {
  const written = text.match(PART_PATTERN) ?? [];
  const advanced = written.map((part, index) => advancePart(part, steps[index] ?? 0));
  if (advanced.includes(null)) return null;
  return text.replace(PART_PATTERN, () => advanced.shift() ?? '');
}

/** The steps from the last name but one to the last, or null if they are not of one form. */
export function lastSteps(names: string[]): number[] | null {
  return stepsBetweenLabels(toLabel(names.at(-2) ?? ''), toLabel(names.at(-1) ?? ''));
}

function countOnByOne(name: string): string | null {
  const label = toLabel(name);
  const counter = label.map((part) => isNumber(part) || isLetter(part)).lastIndexOf(true);
  const steps = label.map((_, index) => (index === counter ? 1 : 0));
  return counter < 0 ? null : advance(name, steps);
}

/** Continues "1, 2", "2, 4", "9, 8", "A, B" or "North 1". A single skip, as of 13, is no pattern. */
export function nextName(names: string[]): string | null {
  const last = names.at(-1) ?? '';
  const steps = lastSteps(names) ?? [];
  const earlierSteps = lastSteps(names.slice(0, -1)) ?? steps;
  const moves = steps.filter((step) => step !== 0);
  const isSteady = steps.every((step, index) => step === earlierSteps[index] || step === -1);
  return moves.length === 1 && isSteady ? advance(last, steps) : countOnByOne(last);
}
