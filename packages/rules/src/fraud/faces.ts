import { AVERAGE_FACE } from './average-face';
import type { FaceFault } from './signals';

/** 128 numbers that stand for a face. Two faces are alike when theirs lie close together. */
export type Descriptor = readonly number[];

export interface SeenFace {
  /** How far the nose lies to the image's right, in outer-eye widths. */
  noseOffset: number;
  /** Null for someone who has not consented to a template. */
  descriptor: Descriptor | null;
  /** Whether another face of a similar size is in the photo. */
  accompanied: boolean;
}

export const DEFAULT_MATCH_DISTANCE = 0.42;
/** What that default allows of each of the two measures in `unlikeness`. */
const PLAIN_LIMIT = 0.45;
const DIRECTION_LIMIT = 0.98;
/** Everyone is compared with everyone, so the one-to-one threshold would pair up strangers. */
const SAME_FACE_DISTANCE = 0.28;
/** A turn alone moves one person's descriptor by about 0.5. */
const TURNED_DISTANCE = 0.65;
/** Photos of one enrolment are seconds apart, or at worst from different occasions. */
const ENROLMENT_DISTANCE = 0.6;
/** A flat photo keeps its nose on the line from eyes to mouth, however it is swung. */
const MIN_TURN = 0.2;
const MAX_FRONTAL_OFFSET = 0.25;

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
  const byDistance = faceDistance(a, b) / PLAIN_LIMIT;
  const byDirection =
    faceDistance(directionOf(a), directionOf(b)) / DIRECTION_LIMIT;
  return DEFAULT_MATCH_DISTANCE * Math.max(byDistance, byDirection);
}

/** The plain distance comes first, since it rules out nearly everyone for little work. */
export function sameFace(a: Descriptor, b: Descriptor): boolean {
  return (
    faceDistance(a, b) < PLAIN_LIMIT && unlikeness(a, b) < SAME_FACE_DISTANCE
  );
}

export function meanFace(descriptors: readonly Descriptor[]): Descriptor {
  return (descriptors[0] ?? []).map(
    (_, i) =>
      descriptors.reduce((sum, one) => sum + (one[i] ?? 0), 0) /
      descriptors.length,
  );
}

function isFrontal(face: SeenFace): boolean {
  return Math.abs(face.noseOffset) <= MAX_FRONTAL_OFFSET;
}

/** The mean of an enrolment's frontal photos. Turned heads look alike, so they would pull it toward other people. */
export function templateOf(photos: readonly (SeenFace | null)[]): Descriptor {
  return meanFace(
    photos.flatMap(face =>
      face?.descriptor && isFrontal(face) ? [face.descriptor] : [],
    ),
  );
}

function apart(
  a: Descriptor | null,
  b: Descriptor | null,
  limit: number,
): boolean {
  return a !== null && b !== null && faceDistance(a, b) >= limit;
}

export interface SelfieEvidence {
  front: SeenFace | null;
  turned: SeenFace | null;
  /** The side of the image that the nose must point to. */
  turn: 'left' | 'right';
  template: Descriptor | null;
  matchDistance: number;
  reused: boolean;
}

/** The first check that a selfie fails. */
export function selfieFault(selfie: SelfieEvidence): FaceFault | undefined {
  const { front, turned } = selfie;
  if (!front || !turned) return 'no_face';
  if (front.accompanied || turned.accompanied) return 'many_faces';
  if (!isFrontal(front)) return 'not_frontal';
  const unlike =
    front.descriptor && selfie.template
      ? unlikeness(front.descriptor, selfie.template)
      : 0;
  if (unlike >= selfie.matchDistance) return 'no_match';
  const side = selfie.turn === 'right' ? 1 : -1;
  const movement = side * (turned.noseOffset - front.noseOffset);
  if (movement <= -MIN_TURN) return 'wrong_turn';
  if (movement < MIN_TURN) return 'no_turn';
  const strange = [front.descriptor, selfie.template].every(known =>
    apart(known, turned.descriptor, TURNED_DISTANCE),
  );
  if (strange) return 'other_face';
  return selfie.reused ? 'reused' : undefined;
}

/** A template mixed from two people would let both of them in. */
export function enrolmentFault(
  photos: readonly (SeenFace | null)[],
): FaceFault | undefined {
  const faces = photos.filter(face => face !== null);
  if (faces.length < photos.length) return 'no_face';
  if (faces.some(face => face.accompanied)) return 'many_faces';
  if (!faces.some(isFrontal)) return 'not_frontal';
  const mixed = faces.some(a =>
    faces.some(b => apart(a.descriptor, b.descriptor, ENROLMENT_DISTANCE)),
  );
  return mixed ? 'other_face' : undefined;
}
