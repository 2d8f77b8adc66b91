import { AVERAGE_FACE } from './average-face';

/** 128 numbers that stand for a face. Two faces are alike when theirs lie close together. */
export type Descriptor = readonly number[];

export const DEFAULT_MATCH_DISTANCE = 0.42;
/** What that default allows of each of the two measures in `unlikeness`. */
const DISTANCE_LIMIT = 0.47;
const DIRECTION_LIMIT = 1;
/** Everyone is compared with everyone, so the one-to-one threshold would pair up strangers. */
const SAME_FACE_DISTANCE = 0.28;
/** Among more colleagues than this, one is nearer by chance, so each tenfold asks for a clearer lead. */
const SMALL_BRANCH = 100;
const LEAD_PER_TENFOLD = 0.025;
/** A selfie teaches only within this share of the match distance. */
const CONFIDENT_SHARE = 0.85;
const LEARNING_RATE = 0.25;

export function faceDistance(a: Descriptor, b: Descriptor): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += ((a[i] ?? 0) - (b[i] ?? 0)) ** 2;
  return Math.sqrt(sum);
}

/** Where a face lies from the average one, as a direction of length 1. */
function directionOf(face: Descriptor): Descriptor {
  const length = faceDistance(face, AVERAGE_FACE);
  return face.map((value, i) => (value - (AVERAGE_FACE[i] ?? 0)) / length);
}

/**
 * How unlike two frontal faces are, on the scale of `DEFAULT_MATCH_DISTANCE`. The net packs Asian faces
 * close together, so they must also differ from the average Asian face in the same direction.
 */
export function unlikeness(a: Descriptor, b: Descriptor): number {
  const byDistance = faceDistance(a, b) / DISTANCE_LIMIT;
  const byDirection =
    faceDistance(directionOf(a), directionOf(b)) / DIRECTION_LIMIT;
  return DEFAULT_MATCH_DISTANCE * Math.max(byDistance, byDirection);
}

/** The plain distance comes first, since it rules out nearly everyone for little work. */
function within(a: Descriptor, b: Descriptor, limit: number): boolean {
  const farthest = (DISTANCE_LIMIT * limit) / DEFAULT_MATCH_DISTANCE;
  return faceDistance(a, b) < farthest && unlikeness(a, b) < limit;
}

export function sameFace(a: Descriptor, b: Descriptor): boolean {
  return within(a, b, SAME_FACE_DISTANCE);
}

export function meanFace(descriptors: readonly Descriptor[]): Descriptor {
  return (descriptors[0] ?? []).map(
    (_, i) =>
      descriptors.reduce((sum, one) => sum + (one[i] ?? 0), 0) /
      descriptors.length,
  );
}

export interface Comparison {
  template: Descriptor;
  /** The templates of the others at the branch. */
  colleagues: readonly Descriptor[];
  matchDistance: number;
}

/** A face matches a template that is near it, unless a colleague's is nearer. */
export function matches(
  face: Descriptor,
  { template, colleagues, matchDistance }: Comparison,
): boolean {
  const own = unlikeness(face, template);
  const tenfolds = Math.max(0, Math.log10(colleagues.length / SMALL_BRANCH));
  const toBeat = own - LEAD_PER_TENFOLD * tenfolds;
  // Twins cannot be told apart, and would keep each other out. HR is shown such a pair.
  const rivals = (other: Descriptor): boolean =>
    within(face, other, toBeat) && !sameFace(other, template);
  return own < matchDistance && !colleagues.some(rivals);
}

/**
 * The template after a matching selfie, or undefined if that is too doubtful to learn from. The enrolled
 * face judges each selfie and stays half of the template, so no run of selfies can walk it to another face.
 */
export function learnedFrom(
  face: Descriptor,
  enrolled: Descriptor,
  { template, matchDistance }: Omit<Comparison, 'colleagues'>,
): Descriptor | undefined {
  if (!within(face, enrolled, CONFIDENT_SHARE * matchDistance))
    return undefined;
  return meanFace([face, enrolled]).map(
    (goal, i) =>
      goal * LEARNING_RATE + (template[i] ?? 0) * (1 - LEARNING_RATE),
  );
}
