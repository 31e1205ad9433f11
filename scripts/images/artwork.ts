import { MARK_PATHS, MARK_SIZE } from '@/constants/mark';
import { colors } from '@/constants/tokens';

const CENTRE = MARK_SIZE / 2;

/** The mark, centred, with its viewBox at a share of the canvas. `ink` makes it one colour. */
export function mark(share: number, ink?: string): string {
  const paths = MARK_PATHS.map(({ d, color, strokeWidth }) => {
    const paint = ink ?? colors[color];
    return strokeWidth === undefined
      ? `<path d="${d}" fill="${paint}"/>`
      : `<path d="${d}" fill="none" stroke="${paint}" stroke-width="${strokeWidth}"/>`;
  });
  const inset = CENTRE * (1 - share);
  return `
    <g transform="translate(${inset} ${inset}) scale(${share})"
      stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

/** The night sky with the sun just under its lower edge. `roundness` is a share of the side. */
export function dawn(roundness = 0): string {
  const tile = `width="${MARK_SIZE}" height="${MARK_SIZE}" rx="${roundness * MARK_SIZE}"`;
  // A curved falloff, since a straight one shows a ring where it ends.
  const stops = Array.from({ length: 21 }, (_, step) => {
    const offset = step / 20;
    const opacity = 0.9 * (1 - offset) ** 2;
    return `<stop offset="${offset}" stop-color="${colors.action}" stop-opacity="${opacity}"/>`;
  });
  return `
    <radialGradient id="dawn" cx="0.5" cy="1.12" r="1.05">${stops.join('')}</radialGradient>
    <rect ${tile} fill="${colors.page}"/>
    <rect ${tile} fill="url(#dawn)"/>`;
}

export function canvas(layers: readonly string[]): string {
  const viewBox = `0 0 ${MARK_SIZE} ${MARK_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers.join('')}</svg>`;
}
