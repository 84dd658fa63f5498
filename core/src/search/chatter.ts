import { wordSet } from './lexicon';
import type { Word } from './words';

/** What labels, order screens and messages say around an address. */
const CHATTER = wordSet(`
  a about across address addr after am an any are around arrival arrive arriving as asap ask
  attention attn be before behind between beware box bring but buzz buzzer by call callbox can
  cannot cell code come contact could customer deliver delivered delivery destination directions
  do dog dont door doorbell doorstep downstairs drop dropoff elevator enter entrance eta find fl
  floor flr for from get go going got hand has have hello help here hey hi how http https i if im
  inside instructions is it item items its just knock leasing leave left live lobby located
  location locker looking mailroom map maps me meet message mi min mins my name navigate near need
  next not note notes now off office ok okay or order our out outside package parcel past phone
  pick pickup please pls plz pm porch rear recipient right ring says send ship shipping stairs
  stop take text thank thanks that then there they this thx to today tracking unit up upstairs us
  wait we were what when where which with www you your
  dejar direccion en entregar favor gracias para por puerta`);

/** These are in names too, so they are chatter only beside more of it: "gate code", "Oak Gate". */
const CHATTER_IN_COMPANY = wordSet(`
  back bell black blue brown building care corner front garage gate green ground home house last
  lower parking red side top upper white will yellow`);

const DESIGNATORS = ['unit', 'suite', 'building', 'bldg'];

function isSurelyChatter(word: Word | undefined): boolean {
  return word !== undefined && CHATTER.has(word.written);
}

/** Chatter may still match a property, but counts for less, and says nothing when left over. */
export function isChatter(word: Word, index: number, words: Word[]): boolean {
  if (isSurelyChatter(word)) return true;
  const next = words[index + 1];
  if (!next && DESIGNATORS.some((designator) => designator.startsWith(word.written))) return true;
  if (word.numeral === 'ordinal') return /^fl(oo)?r?$/.test(next?.written ?? '');
  if (!CHATTER_IN_COMPANY.has(word.text)) return false;
  if (!next || next.opensClause) return word.opensClause && words.length > 1;
  return next.numeral === 'cardinal' || CHATTER_IN_COMPANY.has(next.text) || isSurelyChatter(next);
}
