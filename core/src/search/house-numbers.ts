import { isKeyword, joinTokens, type Token } from './tokenizer';

const MAX_HOUSE_NUMBER_DIGITS = 5;

/** "120-55" is one number, as in Queens. "1170-1180" and "204-1170" each contain two. */
export function parseHouseNumbers({ normalized, raw }: Token): number[] {
  const numbers = /^\d+-\d{3,}$/.test(raw) ? raw.split('-') : [normalized];
  return numbers.map((number) => parseInt(number, 10));
}

export function getHouseNumberDifference(first: Token, second: Token): number {
  // "12B" may be a unit of number 12, but it is not "12A".
  const bothHaveSuffix = /\D$/.test(first.normalized) && /\D$/.test(second.normalized);
  const minDifference = bothHaveSuffix && first.normalized !== second.normalized ? 1 : 0;
  const differences = parseHouseNumbers(first).flatMap((firstNumber) =>
    parseHouseNumbers(second).map((secondNumber) => Math.abs(firstNumber - secondNumber)),
  );
  return Math.max(minDifference, Math.min(...differences));
}

function isDigitGroup(token: Token | undefined): boolean {
  return token !== undefined && isKeyword(token) && /^\d+$/.test(token.raw);
}

/**
 * Dictation splits a house number into groups: "1,170", "11:45", "1 1 7 0". Returns each number
 * formed by two or more consecutive groups that end at `lastIndex`.
 */
export function joinDigitGroups(
  tokens: Token[],
  lastIndex: number,
): { value: number; startIndex: number }[] {
  const numbers = [];
  for (let startIndex = lastIndex; isDigitGroup(tokens[startIndex]); startIndex -= 1) {
    const digits = joinTokens(tokens.slice(startIndex, lastIndex + 1), 'raw');
    if (digits.length > MAX_HOUSE_NUMBER_DIGITS) break;
    if (startIndex < lastIndex) numbers.push({ value: Number(digits), startIndex });
  }
  return numbers;
}
