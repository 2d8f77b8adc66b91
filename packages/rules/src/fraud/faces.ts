import {
  faceDistance,
  matches,
  meanFace,
  type Comparison,
  type Descriptor,
} from './likeness';
import type { FaceFault } from './signals';

export interface SeenFace {
  /** How far the nose lies to the image's right, in outer-eye widths. */
  noseOffset: number;
  /** Null for someone who has not consented to a template. */
  descriptor: Descriptor | null;
  /** Whether another face of a similar size is in the photo. */
  accompanied: boolean;
  /** A guess, which only ever explains a failure and never causes one. */
  obscured?: 'too_dark' | 'masked';
}

/** A turn alone moves one person's descriptor by about 0.5. */
const TURNED_DISTANCE = 0.65;
/** Photos of one enrolment are seconds apart, or at worst from different occasions. */
const ENROLMENT_DISTANCE = 0.6;
/** A flat photo keeps its nose on the line from eyes to mouth, however it is swung. */
const MIN_TURN = 0.2;
const MAX_FRONTAL_OFFSET = 0.25;

export function isFrontal(face: SeenFace): boolean {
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

export interface SelfieEvidence extends Omit<Comparison, 'template'> {
  front: SeenFace | null;
  turned: SeenFace | null;
  /** The side of the image that the nose must point to. */
  turn: 'left' | 'right';
  template: Descriptor | null;
  reused: boolean;
}

function poseOrLikenessFault(
  front: SeenFace,
  turned: SeenFace,
  selfie: SelfieEvidence,
): FaceFault | undefined {
  const { template } = selfie;
  if (!isFrontal(front)) return 'not_frontal';
  if (
    front.descriptor &&
    template &&
    !matches(front.descriptor, { ...selfie, template })
  )
    return 'no_match';
  const side = selfie.turn === 'right' ? 1 : -1;
  const movement = side * (turned.noseOffset - front.noseOffset);
  if (movement <= -MIN_TURN) return 'wrong_turn';
  if (movement < MIN_TURN) return 'no_turn';
  const strange = [front.descriptor, template].every(known =>
    apart(known, turned.descriptor, TURNED_DISTANCE),
  );
  return strange ? 'other_face' : undefined;
}

/** The first check that a selfie fails, or the mask or darkness that is the likely cause. */
export function selfieFault(selfie: SelfieEvidence): FaceFault | undefined {
  const { front, turned } = selfie;
  if (!front || !turned) return front?.obscured ?? 'no_face';
  if (front.accompanied || turned.accompanied) return 'many_faces';
  const fault = poseOrLikenessFault(front, turned, selfie);
  if (fault) return front.obscured ?? fault;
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
