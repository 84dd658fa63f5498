import { group, line, path, rectangle } from '../demo/plans/svg';

/** The mark is drawn around the origin, in a square this wide. */
export const MARK_EDGE = 1024;
export const BRAND_ORANGE = '#D2400A';

const ARCH = 'M-196 -110A196 196 0 0 1 196 -110V204Q196 228 172 228H-172Q-196 228 -196 204Z';
const KNOB = 'M62 30a40 40 0 1 0 80 0a40 40 0 1 0 -80 0Z';
const DOORSTEP = 'M-236 282H236';

/** White on nothing. The knob is a hole, so that it survives when Android tints the shape. */
export function drawDoor({ scale }: { scale: number }): string {
  return group(
    { transform: `scale(${scale})` },
    path(ARCH + KNOB, { fill: '#FFFFFF', 'fill-rule': 'evenodd' }),
    line(DOORSTEP, '#FFFFFF', 44),
  );
}

export function drawTile({ cornerRadius }: { cornerRadius: number }): string {
  const size = { width: MARK_EDGE, height: MARK_EDGE };
  return rectangle(size, { rx: cornerRadius, fill: BRAND_ORANGE }) + drawDoor({ scale: 1 });
}
