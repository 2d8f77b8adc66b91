import type { SeenFace } from '@attendance/rules';
import type { Pixels } from './geometry';

type Region = Record<'left' | 'right' | 'top' | 'bottom', number>;

const BROW_AND_EYES = { left: 45, right: 105, top: 35, bottom: 58 };
/** Strips across the mouth. A beard leaves the lips to be seen in one of them. */
const MOUTH = Array.from({ length: 9 }, (_, strip) => ({
  left: 62,
  right: 88,
  top: 90 + 3 * strip,
  bottom: 93 + 3 * strip,
}));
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
  const skin = colourOf(face, BROW_AND_EYES);
  if (skin.light < DARK_BELOW) return 'too_dark';
  const covered = MOUTH.map(strip => colourOf(face, strip)).every(
    ({ light, redness }) =>
      skin.redness - redness > MASK_REDNESS_LOSS ||
      Math.max(light / skin.light, skin.light / light) > MASK_CONTRAST,
  );
  return covered ? 'masked' : undefined;
}
