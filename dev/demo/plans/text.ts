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
  /** The vertical center of the cap height. */
  y?: number;
  /** Letter spacing, in ems. */
  tracking?: number;
  /** Wider text is scaled down to this width. */
  maxWidth?: number;
}

/** Draws centered `text` as a path, because sharp renders SVG <text> with system fonts. */
export function drawText(text: string, style: TextStyle): string {
  const { size, fill, weight = 'semibold', y = 0, tracking = 0, maxWidth = Infinity } = style;
  const font = FONTS[weight];
  const letterSpacing = tracking * font.unitsPerEm;
  const { glyphs, positions } = font.layout(text);

  let pathData = '';
  let offsetX = 0;
  for (const [index, glyph] of glyphs.entries()) {
    pathData += glyph.path.translate(offsetX, 0).toSVG();
    offsetX += (positions[index]?.xAdvance ?? 0) + letterSpacing;
  }

  const width = offsetX - letterSpacing;
  const scale = Math.min(size / font.unitsPerEm, maxWidth / width);
  const centering = `translate(${-width / 2} ${-font.capHeight / 2})`;
  return path(pathData, {
    fill,
    transform: `translate(0 ${y}) scale(${scale} ${-scale}) ${centering}`,
  });
}
