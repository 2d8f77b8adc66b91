import { sampleAt, type Pixels } from './geometry';

/** What is kept of a frontal photo to know a copy of it, however cropped or recompressed. Both are base64. */
export interface Print {
  /** 256 bits of the face's coarse shading, to shortlist by. */
  hash: string;
  /** The face's fine detail, which differs between two real photos of one person. */
  detail: string;
}

export const PRINT_SIZE = 96;
const HASH_SIDE = 16;
const SHORTLIST_BITS = 48;
const SHORTLIST_LENGTH = 4;
const COPY_CORRELATION = 0.9;
const WORTH_REFINING = 0.65;
/** Left out of the comparison, so that a shifted face still covers it. */
const RIM = 8;

function square(
  side: number,
  valueAt: (x: number, y: number) => number,
): Pixels & { data: Float32Array } {
  const data = new Float32Array(side * side);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) data[y * side + x] = valueAt(x, y);
  }
  return { data, width: side, height: side };
}

function blurred(image: Pixels, sigma: number): Pixels {
  const reach = Math.ceil(sigma * 2.5);
  const bell = Array.from({ length: reach * 2 + 1 }, (_, i) =>
    Math.exp(-((i - reach) ** 2) / (2 * sigma ** 2)),
  );
  const area = bell.reduce((sum, weight) => sum + weight);
  // Each pass also transposes, so two of them blur both ways.
  const pass = ({ data, width }: Pixels): Pixels =>
    square(width, (x, y) => {
      let sum = 0;
      for (let i = 0; i < bell.length; i++) {
        const along = Math.min(Math.max(y + i - reach, 0), width - 1);
        sum += (bell[i] ?? 0) * (data[x * width + along] ?? 0);
      }
      return sum / area;
    });
  return pass(pass(image));
}

const toBase64 = (bytes: Uint8Array | Int8Array): string =>
  Buffer.from(bytes.buffer).toString('base64');

/** `face` is RGB, aligned at `PRINT_SIZE`. */
export function printOf(face: Pixels): Print {
  const grey = square(PRINT_SIZE, (x, y) =>
    [0.299, 0.587, 0.114].reduce(
      (sum, weight, channel) => sum + weight * sampleAt(face, x, y, channel, 3),
      0,
    ),
  );
  const [fine, coarse] = [blurred(grey, 0.6), blurred(grey, 1.4)];
  const band = square(
    PRINT_SIZE,
    (x, y) => sampleAt(fine, x, y) - sampleAt(coarse, x, y),
  );
  // Eyes and brows are strong in every photo of a person. Softening them lets the skin count.
  const strength = blurred(
    square(PRINT_SIZE, (x, y) => Math.abs(sampleAt(band, x, y))),
    3,
  );
  const detail = square(PRINT_SIZE, (x, y) => {
    const relative = sampleAt(band, x, y) / (sampleAt(strength, x, y) + 0.5);
    return Math.max(-127, Math.min(127, Math.round(relative * 40)));
  });
  return {
    hash: hashOf(coarse),
    detail: toBase64(Int8Array.from(detail.data)),
  };
}

/** Each cell is added to its mirror image, so a flipped copy has the same hash. */
function hashOf(shading: Pixels): string {
  const cell = (PRINT_SIZE - 1) / HASH_SIDE;
  const level = (column: number, row: number): number => {
    const x = (column * cell) / 2;
    const y = row * cell;
    return sampleAt(shading, x, y) + sampleAt(shading, PRINT_SIZE - 1 - x, y);
  };
  const bits = new Uint8Array(HASH_SIDE ** 2 / 8);
  for (let bit = 0; bit < HASH_SIDE ** 2; bit++) {
    const [column, row] = [bit % HASH_SIDE, Math.floor(bit / HASH_SIDE)];
    if (level(column, row) > level(column, row + 1)) {
      bits[bit >> 3] = (bits[bit >> 3] ?? 0) | (1 << (bit & 7));
    }
  }
  return toBase64(bits);
}

function bitsApart(a: string, b: string): number {
  const other = Buffer.from(b, 'base64');
  return Buffer.from(a, 'base64').reduce((sum, byte, i) => {
    for (let rest = byte ^ (other[i] ?? 0); rest; rest &= rest - 1) sum++;
    return sum;
  }, 0);
}

/** The few earlier photos that are worth a close comparison. */
export function shortlist<Earlier extends Pick<Print, 'hash'>>(
  { hash }: Print,
  earlier: readonly Earlier[],
): Earlier[] {
  return earlier
    .map(one => ({ one, bits: bitsApart(hash, one.hash) }))
    .filter(({ bits }) => bits <= SHORTLIST_BITS)
    .sort((a, b) => a.bits - b.bits)
    .slice(0, SHORTLIST_LENGTH)
    .map(({ one }) => one);
}

/** A shift in x and y, then a scale and a turn, each in pixels at the face's edge. */
type Pose = readonly [number, number, number, number];

function correlationAt(a: Pixels, b: Pixels, pose: Pose, flip: number): number {
  const middle = (PRINT_SIZE - 1) / 2;
  const [cos, sin] = [1 + pose[2] / middle, pose[3] / middle];
  let [ab, aa, bb] = [0, 0, 0];
  for (let row = RIM; row < PRINT_SIZE - RIM; row++) {
    // Every other pixel says as much, for half the work.
    for (let column = RIM + (row % 2); column < PRINT_SIZE - RIM; column += 2) {
      const x = (column - middle) * flip;
      const y = row - middle;
      const one = a.data[row * PRINT_SIZE + column] ?? 0;
      const other = sampleAt(
        b,
        middle + pose[0] + cos * x - sin * y,
        middle + pose[1] + sin * x + cos * y,
      );
      ab += one * other;
      aa += one * one;
      bb += other * other;
    }
  }
  return ab / (Math.sqrt(aa * bb) || 1);
}

function bestCorrelation(a: Pixels, b: Pixels, flip: number): number {
  let pose: Pose = [0, 0, 0, 0];
  let best = correlationAt(a, b, pose, flip);
  for (const step of [1.5, 1, 0.7, 0.4, 0.2]) {
    if (step < 1 && best < WORTH_REFINING) break;
    for (let axis = 0; axis < pose.length; axis++) {
      for (const move of [step, -step]) {
        const moved: [...Pose] = [...pose];
        moved[axis] = (moved[axis] ?? 0) + move;
        const score = correlationAt(a, b, moved, flip);
        if (score > best) {
          [pose, best] = [moved, score];
          break;
        }
      }
    }
  }
  return best;
}

/** How well two details agree at best, over small shifts, scales, turns and the mirror image. */
function likeness(a: string, b: string): number {
  const decode = (detail: string): Pixels => ({
    data: Float32Array.from(new Int8Array(Buffer.from(detail, 'base64'))),
    width: PRINT_SIZE,
    height: PRINT_SIZE,
  });
  const [one, other] = [decode(a), decode(b)];
  return Math.max(
    bestCorrelation(one, other, 1),
    bestCorrelation(one, other, -1),
  );
}

export function isCopy(print: Print, earlier: Pick<Print, 'detail'>): boolean {
  return likeness(print.detail, earlier.detail) >= COPY_CORRELATION;
}
