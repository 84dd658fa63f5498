/** Gives numbers from 0 up to 1. Seeded, so that a plan is the same each time it is drawn. */
export type Random = () => number;

/** The choice that lies `fraction` of the way through the list. */
export function pick<Choice>(choices: readonly Choice[], fraction: number): Choice {
  const choice = choices[Math.floor(fraction * choices.length)];
  if (choice === undefined) throw new RangeError(`There is no choice at ${fraction}.`);
  return choice;
}
