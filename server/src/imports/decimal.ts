const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/**
 * Gives NaN for what is not a number, which the field's schema then explains. Coordinates and
 * floors never reach 1,000, so a comma in one can only be the decimal mark.
 */
export function parseDecimal(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const plain = text.replace(',', '.').replace(/^[−–]/, '-').replace(/°$/, '');
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}
