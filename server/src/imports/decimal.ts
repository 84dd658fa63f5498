const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/**
 * Returns NaN if `text` is not a number. Coordinates and floors never reach 1,000, so a comma is
 * always the decimal separator.
 */
export function parseDecimal(text: string): number {
  const asciiText = text.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-');
  return DECIMAL.test(asciiText) ? Number(asciiText) : NaN;
}
