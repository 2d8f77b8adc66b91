export interface Spot {
  x: number;
  y: number;
}

/** Rows of interleaved channels. */
export interface Pixels {
  data: ArrayLike<number>;
  width: number;
  height: number;
}

const ORIGIN: Spot = { x: 0, y: 0 };
const MESH = { noseTip: 1, eyes: [33, 263], mouth: [61, 291] } as const;

/** FaceMesh's eye corners and nose base, at their places in dlib's five-point layout. */
const LAYOUT = [
  { index: 263, x: 0.8595675, y: 0.2134982 },
  { index: 362, x: 0.6460605, y: 0.2289674 },
  { index: 33, x: 0.1205751, y: 0.2137275 },
  { index: 133, x: 0.3340851, y: 0.2290642 },
  { index: 2, x: 0.4901123, y: 0.6277975 },
];

function centreOf(spots: readonly Spot[]): Spot {
  return {
    x: spots.reduce((sum, spot) => sum + spot.x, 0) / spots.length,
    y: spots.reduce((sum, spot) => sum + spot.y, 0) / spots.length,
  };
}

const minus = (a: Spot, b: Spot): Spot => ({ x: a.x - b.x, y: a.y - b.y });
const cross = (a: Spot, b: Spot): number => a.x * b.y - a.y * b.x;
const dot = (a: Spot, b: Spot): number => a.x * b.x + a.y * b.y;

/**
 * How far the nose tip lies from the line between the eyes and the mouth, in outer-eye widths.
 * It is a ratio of areas, so swinging or shearing a flat photo leaves it unchanged.
 */
export function noseOffsetOf(mesh: readonly Spot[]): number {
  const at = (index: number): Spot => mesh[index] ?? ORIGIN;
  const eyes = centreOf(MESH.eyes.map(at));
  const down = minus(centreOf(MESH.mouth.map(at)), eyes);
  const across = minus(at(MESH.eyes[1]), at(MESH.eyes[0]));
  return cross(minus(at(MESH.noseTip), eyes), down) / cross(across, down);
}

/** One channel's value between pixels. Outside the image, its edge goes on. */
export function sampleAt(
  { data, width, height }: Pixels,
  x: number,
  y: number,
  channel = 0,
  channels = 1,
): number {
  const inX = Math.min(Math.max(x, 0), width - 1.001);
  const inY = Math.min(Math.max(y, 0), height - 1.001);
  const right = inX - Math.floor(inX);
  const below = inY - Math.floor(inY);
  const top = (Math.floor(inY) * width + Math.floor(inX)) * channels + channel;
  const bottom = top + width * channels;
  return (
    ((data[top] ?? 0) * (1 - right) + (data[top + channels] ?? 0) * right) *
      (1 - below) +
    ((data[bottom] ?? 0) * (1 - right) +
      (data[bottom + channels] ?? 0) * right) *
      below
  );
}

/** Cuts the face out of an RGB image, upright and at a fixed size, by a least-squares fit to the layout. */
export function alignFace(
  image: Pixels,
  mesh: readonly Spot[],
  size: number,
  margin: number,
): Pixels {
  const place = (unit: number): number =>
    ((unit + margin) / (1 + 2 * margin)) * size;
  const pairs = LAYOUT.map(({ index, x, y }) => ({
    wanted: { x: place(x), y: place(y) },
    found: mesh[index] ?? ORIGIN,
  }));
  const from = centreOf(pairs.map(pair => pair.wanted));
  const to = centreOf(pairs.map(pair => pair.found));
  const total = (of: (wanted: Spot, found: Spot) => number): number =>
    pairs.reduce(
      (sum, pair) => sum + of(minus(pair.wanted, from), minus(pair.found, to)),
      0,
    );
  const spread = total(wanted => dot(wanted, wanted));
  const [cos, sin] = [total(dot) / spread, total(cross) / spread];

  // Several samples to a pixel, or a large face would alias as it shrinks.
  const steps = Math.min(3, Math.ceil(Math.hypot(cos, sin)));
  const data = new Float32Array(size * size * 3);
  for (let row = 0; row < size * steps; row++) {
    for (let column = 0; column < size * steps; column++) {
      const x = (column + 0.5) / steps - 0.5 - from.x;
      const y = (row + 0.5) / steps - 0.5 - from.y;
      const sourceX = to.x + cos * x - sin * y;
      const sourceY = to.y + sin * x + cos * y;
      const pixel = Math.floor(row / steps) * size + Math.floor(column / steps);
      for (let channel = 0; channel < 3; channel++) {
        const value = sampleAt(image, sourceX, sourceY, channel, 3);
        const at = pixel * 3 + channel;
        data[at] = (data[at] ?? 0) + value / steps ** 2;
      }
    }
  }
  return { data, width: size, height: size };
}
