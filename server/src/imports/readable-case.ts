function wordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** Those that could pass for a word. One with no vowel needs no entry. */
const INITIALISMS = wordSet(`AFL AHEPA AHRC ALF ALP AME AMP ASI CAC CIO CMI COF COGIC CWA GI HRA
  HUD IOOF LIHTC NE NSA PO PRAC RAD SE SRO TELACU UAW UCP UFAS US USA VA VIP VOA YMCA YWCA`);

/** Words cut short, which have no vowel and yet are not initials. */
const CONTRACTIONS =
  wordSet(`BCH BLDG BLDGS BLK BLVD CMNS CNTR CNTY CRK CT CTR CTS CTZN CV CZN CZNS DR
  FT GDN GDNS GRDN GRDNS HGHTS HGT HGTS HLS HMS HSG HSNG HTS JR LK LN LTD LVG MC MNR MR MRS MSGR MT
  MTN PH PK PL PLZ PRK PT PTNRSHP RD RDG SNR SQ SR ST STS SVCS TRL TWP TWR TWRS TWS VLG WM`);

/** "La", "Los" and "A" are missing on purpose: Villa La Jolla, Building A East. */
const SMALL_WORDS = wordSet('AND AT BY DE DEL DU FOR IN OF ON THE TO');

const WORDS = /[\p{L}\p{N}]+(?:['’]\p{L}+)*/gu;
const ROMAN_NUMERAL = /^(?=[IVX])X{0,3}(IX|IV|V?I{0,3})$|^(I{1,3}|IV)[ABC]$/;
const NO_VOWEL = /^[B-DF-HJ-NP-TV-XZ]+$/;
const HOUSING_AUTHORITY = /^[^AEIOUY]?HA$/;
const ORDINAL = /^\d+(ST|ND|RD|TH)$/;
/** The end of a word, as against the start of the text or a dash, slash or bracket. */
const MID_PHRASE = /[\p{L}\p{N}.'] $/u;
const ALSO_KNOWN_AS = /\b(AKA|DBA|FKA) ?$/i;
/** Uppercase text that is too long to be an initialism. */
const LONG_UPPERCASE_RUN = /\p{Lu}{6}|\p{Lu}{4} (?![IVX]+\b)\p{Lu}{3}/u;

function staysInCapitals(word: string): boolean {
  if (CONTRACTIONS.has(word)) return false;
  const isCode = /\d/.test(word) && !/\p{L}{4}/u.test(word);
  const patterns = [ROMAN_NUMERAL, NO_VOWEL, HOUSING_AUTHORITY];
  return isCode || INITIALISMS.has(word) || patterns.some((pattern) => pattern.test(word));
}

function recaseWord(word: string): string {
  if (/['’]S$/.test(word)) return recaseWord(word.slice(0, -2)) + word.slice(-2).toLowerCase();
  if (ORDINAL.test(word) || ALSO_KNOWN_AS.test(word)) return word.toLowerCase();
  if (staysInCapitals(word)) return word;
  return word
    .toLowerCase()
    .replace(/(?<=^\d*|^mc|^[odl]['’])\p{L}/gu, (letter) => letter.toUpperCase());
}

function hasOrdinaryCase(text: string): boolean {
  const capitals = text.match(/\p{Lu}/gu)?.length ?? 0;
  const smallLetters = text.match(/\p{Ll}/gu)?.length ?? 0;
  return capitals > 0 && capitals <= smallLetters;
}

/** Converts uppercase and all-lowercase `text` to title case. Mixed-case text is unchanged. */
export function toReadableCase(text: string): string {
  if (hasOrdinaryCase(text) && !LONG_UPPERCASE_RUN.test(text)) return text;
  return text.replace(WORDS, (originalWord: string, offset: number) => {
    const word = originalWord.toUpperCase();
    // Uppercasing replaces some letters: "ß" becomes "SS".
    const isLossless = word.toLowerCase() === originalWord.toLowerCase();
    if (hasOrdinaryCase(originalWord) || !isLossless) return originalWord;

    const before = text.slice(0, offset);
    const after = text.slice(offset + originalWord.length);
    const joinsWords = MID_PHRASE.test(before) && after.startsWith(' ');
    const isSmall = SMALL_WORDS.has(word) && joinsWords && !ALSO_KNOWN_AS.test(before);
    return isSmall ? word.toLowerCase() : recaseWord(word);
  });
}
