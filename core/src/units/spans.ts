import { stepsBetween, type Label, type Part } from './label';

/** A run of units, as the bounds of each part: "14A-14D" is 14 to 14, then A to D. */
export type Span = { low: Part; high: Part }[];

export function spanBetween(first: Label, last: Label): Span {
  return first.map((low, index) => ({ low, high: last[index] ?? low }));
}

export function isSingleUnit(span: Span): boolean {
  return span.every(({ low, high }) => low === high);
}

export function includesUnit(span: Span, unit: Label): boolean {
  return (
    span.length === unit.length &&
    span.every(
      ({ low, high }, index) =>
        stepsBetween(low, unit[index]) >= 0 && stepsBetween(unit[index], high) >= 0,
    )
  );
}

export function firstSharedUnit(one: Span, other: Span): Label | null {
  const unit = one.map(({ low }, index) => {
    const otherLow = other[index]?.low ?? low;
    return stepsBetween(low, otherLow) > 0 ? otherLow : low;
  });
  return includesUnit(one, unit) && includesUnit(other, unit) ? unit : null;
}
