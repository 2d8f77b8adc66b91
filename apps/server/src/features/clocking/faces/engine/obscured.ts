import type { SeenFace } from '@attendance/rules';
import type { Pixels } from './geometry';

type Region = Record<'left' | 'right' | 'top' | 'bottom', number>;

const BROW_AND_EYES = { left: 45, right: 105, top: 35, bottom: 58 };
const MOUTH = { left: 52, right: 98, top: 92, bottom: 118 };
/** Of 255. Dark skin in good light is above it. */
const DARK_BELOW = 55;
/** Lips are redder than the brow, and cloth is far less so. */
const MASK_REDNESS_LOSS = 0.04;
const MASK_CONTRAST = 1.8;

function colourOf(
  { data, width }: Pixels,
  { left, right, top, bottom }: Region,
) {
  let [red, green, blue] = [0, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const at = (y * width + x) * 3;
      red += data[at] ?? 0;
      green += data[at + 1] ?? 0;
      blue += data[at + 2] ?? 0;
    }
  }
  const pixels = (right - left) * (bottom - top);
  return {
    light: (0.299 * red + 0.587 * green + 0.114 * blue) / pixels,
    redness: (red - green) / (red + green + 1),
  };
}

/** What hides a face, as it is aligned for the recognition net. */
export function obscuredBy(face: Pixels): SeenFace['obscured'] {
  const [upper, lower] = [colourOf(face, BROW_AND_EYES), colourOf(face, MOUTH)];
  if (upper.light < DARK_BELOW) return 'too_dark';
  const contrast = Math.max(
    lower.light / upper.light,
    upper.light / lower.light,
  );
  return upper.redness - lower.redness > MASK_REDNESS_LOSS ||
    contrast > MASK_CONTRAST
    ? 'masked'
    : undefined;
}
