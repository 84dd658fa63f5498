import { PALETTES, TONES } from './tokens';

const SURFACES = ['page', 'card', 'panel', 'fill'];
const TEXT_COLORS = ['foreground', 'muted', 'accent-text', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['muted', 'accent-tint'],
  ['on-accent', 'accent'],
  ['on-accent', 'danger'],
];
const ICON_PAIRS = [...SURFACES.map((surface) => ['accent', surface]), ['star', 'page']];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  function findPairsBelow(minRatio, pairs) {
    return pairs.filter((pair) => getContrastRatio(pair.map((name) => palette[name])) < minRatio);
  }

  test('gives text a contrast of at least 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('gives icons a contrast of at least 3', () => {
    expect(findPairsBelow(3, ICON_PAIRS)).toEqual([]);
  });
});
