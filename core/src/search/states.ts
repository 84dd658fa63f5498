const STATES = `
  al alabama, ak alaska, az arizona, ar arkansas, ca california, co colorado, ct connecticut,
  de delaware, dc district of columbia, fl florida, ga georgia, gu guam, hi hawaii, id idaho,
  il illinois, in indiana, ia iowa, ks kansas, ky kentucky, la louisiana, me maine, md maryland,
  ma massachusetts, mi michigan, mn minnesota, ms mississippi, mo missouri, mt montana,
  ne nebraska, nv nevada, nh new hampshire, nj new jersey, nm new mexico, ny new york,
  nc north carolina, nd north dakota, oh ohio, ok oklahoma, or oregon, pa pennsylvania,
  pr puerto rico, ri rhode island, sc south carolina, sd south dakota, tn tennessee, tx texas,
  ut utah, vt vermont, vi virgin islands, va virginia, wa washington, wv west virginia,
  wi wisconsin, wy wyoming`;

const SPELLINGS_BY_KEY = new Map<string, string[]>();
for (const entry of STATES.split(',')) {
  const [code = '', ...name] = entry.trim().split(' ');
  const spellings = [code, name.join(' ')];
  SPELLINGS_BY_KEY.set(code, spellings).set(name.join(''), spellings);
}

/** The code and the name of a state, given either in lower case and without spaces. */
export function spellingsOfState(key: string): string[] | undefined {
  return SPELLINGS_BY_KEY.get(key);
}
