import { parseWordSet } from './lexicon';
import type { Token } from './tokenizer';

/** Words that surround an address in labels, order screens and messages. */
const NOISE_WORDS = parseWordSet(`
  a about across addr address after also am an any are around arrival arrive arriving as asap ask
  attention attn be been before behind between beware box bring but buzz buzzer by call callbox
  called can cannot cant cell code come coming contact could customer deliver delivered delivery
  destination did directions do dog doing dont door doorbell doorstep down downstairs drop dropoff
  either elevator enter entrance eta find fl floor flr for from get give go going got hand has
  have he hello help her here hey hi him his how http https i if ill im inside instructions is it
  item items its ive just knock leasing leave left let live lives lobby located location locker
  lol looking mailroom make map maps me meet message mi might min mins moved my name navigate near
  need next not note notes now off office ok okay omw once only opposite or order other our ours
  out outside over package paid parcel past phone pick pickup please pls plz pm porch rear
  recipient right ring said says send she ship shipping should so some stairs staying still stop
  sure take text thank thanks that their them then there theres these they this those thru thx til
  to today told too tracking try uh um unit until up upstairs us use using very wait want was we
  went were what whats when where which who with would www yeah you youll your youre
  dejar direccion en entregar favor gracias hola para por puerta timbre vivo`);

/** These also occur in names, so adjacent tokens decide: "gate code" is noise, "Oak Gate" is not. */
const CONTEXTUAL_NOISE_WORDS = parseWordSet(`
  back bell black blue brown building care corner front garage gate green ground home house last
  lower parking red side top upper white will yellow`);

const UNIT_DESIGNATORS = ['unit', 'suite', 'building', 'bldg'];
/** An ordinal before one of these is a delivery instruction: "2nd floor", "first left". */
const COUNTED_NOUNS = parseWordSet('building door entrance fl floor flr gate left right');

/** A noise token can still match a field, but has less weight and no effect when it is unmatched. */
export function isNoiseToken(token: Token, index: number, tokens: Token[]): boolean {
  if (NOISE_WORDS.has(token.raw)) return true;
  const next = tokens[index + 1];
  if (!next && UNIT_DESIGNATORS.some((word) => word.startsWith(token.raw))) return index > 0;
  if (token.numeralKind === 'ordinal') return COUNTED_NOUNS.has(next?.normalized ?? '');
  if (!CONTEXTUAL_NOISE_WORDS.has(token.normalized)) return false;
  const previous = tokens[index - 1];
  if (previous?.numeralKind === 'ordinal' && COUNTED_NOUNS.has(token.normalized)) return true;
  const followsNoise = NOISE_WORDS.has(previous?.raw ?? '');
  if (!next || next.startsClause) return followsNoise || (token.startsClause && tokens.length > 1);
  return (
    next.numeralKind === 'cardinal' ||
    CONTEXTUAL_NOISE_WORDS.has(next.normalized) ||
    NOISE_WORDS.has(next.raw)
  );
}
