import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

import { path } from './svg';

function openInter(weight: string): Font {
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  return create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
}

const FONTS = { semibold: openInter('600SemiBold'), heavy: openInter('800ExtraBold') };

interface TextStyle {
  size: number;
  fill: string;
  weight?: keyof typeof FONTS;
  /** The middle of the capitals. */
  y?: number;
  /** Extra room between letters, in ems. */
  tracking?: number;
  /** Longer text shrinks to fit. */
  maxWidth?: number;
}

/** Centered text, as outlines: sharp would set an SVG <text> in whatever fonts the machine has. */
export function lettering(text: string, style: TextStyle): string {
  const { size, fill, weight = 'semibold', y = 0, tracking = 0, maxWidth = Infinity } = style;
  const font = FONTS[weight];
  const gap = tracking * font.unitsPerEm;

  let outline = '';
  let pen = 0;
  for (const glyph of font.glyphsForString(text)) {
    outline += glyph.path.translate(pen, 0).toSVG();
    pen += glyph.advanceWidth + gap;
  }

  const width = pen - gap;
  const scale = Math.min(size / font.unitsPerEm, maxWidth / width);
  const centered = `translate(${-width / 2} ${-font.capHeight / 2})`;
  return path(outline, {
    fill,
    transform: `translate(0 ${y}) scale(${scale} ${-scale}) ${centered}`,
  });
}
