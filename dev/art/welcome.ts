import { BRAND_ORANGE } from './mark';
import { LABELINGS } from '../demo/plans/labeling';
import { LAYOUTS } from '../demo/plans/layouts';
import { drawSite } from '../demo/plans/plan';
import { SCHEMES, type Scheme } from '../demo/plans/schemes';
import { laySite } from '../demo/plans/site';
import { at, circle, element, path, stroke, svgDocument } from '../demo/plans/svg';

const NIGHT: Scheme = {
  lawn: '#18211F',
  trees: ['#233A30', '#1F332B', '#2A4436'],
  road: '#2B2F38',
  street: '#22252C',
  paint: '#666D7A',
  walk: '#3A3F48',
  water: '#23597A',
  court: '#2F5B4E',
  cars: ['#9AA1AC', '#6B7380', '#8A4A44', '#4C6A8F'],
  roofs: ['#3B3733'],
  outline: '#85745E',
  ink: '#F6EBD9',
  brand: '#1B2733',
  onBrand: '#D5DCE5',
};

const THEMES = {
  light: { scheme: SCHEMES.garden, accent: BRAND_ORANGE, onAccent: '#FFFFFF' },
  dark: { scheme: NIGHT, accent: '#FF7A45', onAccent: '#1B0E07' },
};

const PIXELS = { width: 1170, height: 1240 };
/** The part of the site around building 12, in the image's proportions. */
const VIEW = { x: 477, y: -78, width: 702, height: 744 };
const TEARDROP = 'M0 0C-11 -20 -37 -39 -37 -68A37 37 0 0 1 37 -68C37 -39 11 -20 0 0Z';

/** The picture on the sign-in screen, as an SVG file. */
export function drawWelcome(theme: keyof typeof THEMES): Buffer {
  const { scheme, accent, onAccent } = THEMES[theme];
  const site = laySite(LAYOUTS.loop, LABELINGS.ranges);
  const building = site.buildings.find(({ label }) => label.building === '12');
  if (!building) throw new Error('The loop layout has no building 12 to mark.');

  const pin = at(
    { x: building.x, y: building.y - 36 },
    path(TEARDROP, { fill: accent, ...stroke(onAccent, 3) }),
    circle({ x: 0, y: -68 }, 14, { fill: onAccent }),
  );
  const lawn = element('rect', { ...VIEW, fill: scheme.lawn });
  return svgDocument(PIXELS, VIEW, lawn, drawSite(site, scheme, 'bays', 'welcome'), pin);
}
