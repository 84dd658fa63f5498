export function parseWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/**
 * Each word, then its other spellings, most of them from USPS Publication 28. "St" and "Dr" stand
 * for two words each, so "saint" counts as "street" and "doctor" as "drive".
 */
const SPELLINGS = `
  north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw,
  alley aly, avenue ave av aven avn avenida, boulevard blvd blv boul bvd, bypass byp,
  causeway cswy, circle cir circ crcl, court ct crt, courts cts, drive dr drv doctor,
  expressway expy expwy, extension ext, freeway fwy frwy, highway hwy hiway, lane ln,
  parkway pkwy pky pkway, place pl, plaza plz, road rd, route rte rt, square sq sqr,
  street st str strt saint, terrace ter terr, trail trl, turnpike tpke, way wy,
  annex anx, beach bch, bend bnd, bluff blf, branch br, bridge brg, brook brk, canyon cyn,
  center ctr cntr centre, common cmn, commons cmns, corner cor, cove cv, creek crk,
  crescent cres, crest crst, crossing xing, estate est, estates ests, falls fls, field fld,
  forest frst, fort ft, garden gdn grdn, gardens gdns grdns, glen gln, green grn, grove grv,
  harbor hbr harbour, haven hvn, heights hts hgts, hill hl, hills hls, hollow holw,
  junction jct, knoll knl, lake lk, lakes lks, landing lndg, manor mnr, meadow mdw,
  meadows mdws, mount mt, mountain mtn, park pk prk, point pt pointe, ridge rdg, river riv,
  shore shr, spring spg, springs spgs, station sta stn, summit smt, tower twr, towers twrs,
  town towne, township twp, trace trce, valley vly, view vw, village vlg, vista vis,
  apartments apartment apts apt appt appts apartamentos, building bldg, cooperative coop,
  county cnty, housing hsg hsng hsing, incorporated inc, junior jr, senior sr,
  townhomes townhouses, university univ`;

export const LONG_FORMS: ReadonlyMap<string, string> = new Map(
  SPELLINGS.split(',').flatMap((entry) => {
    const [longForm = '', ...others] = parseWordSet(entry);
    return others.map((other) => [other, longForm] as const);
  }),
);

export const DIRECTIONS = parseWordSet(
  'north south east west northeast northwest southeast southwest',
);

export const STREET_TYPES = parseWordSet(`
  alley avenue boulevard bypass causeway circle court cove crescent drive expressway freeway
  highway lane loop parkway pike place plaza road square street terrace trail turnpike way`);

/** These can precede the street name: "Avenue F", "Highway 67", "Calle Luna". */
export const LEADING_STREET_TYPES = parseWordSet('avenue calle camino highway paseo route via');

export const APARTMENTS = 'apartments';

/** Adding or omitting one of these does not change which property a text refers to. */
export const STOP_WORDS = parseWordSet(`
  ${APARTMENTS} complex the at of and on in incorporated llc lp ltd phase no number junior usa`);

/** Words so frequent in names and streets that they do not identify a property on their own. */
export const GENERIC_WORDS: ReadonlySet<string> = new Set([
  ...DIRECTIONS,
  ...STREET_TYPES,
  ...parseWordSet(`
    center commons community estates garden gardens heights home homes house housing living manor
    park residence senior tower towers townhomes villa village villas`),
]);
