import { HOUR, type Instant } from '../time/calendar';

export interface Point {
  lat: number;
  lng: number;
}

export interface Fix extends Point {
  accuracyM: number;
  at: Instant;
}

export interface Geofence extends Point {
  radiusM: number;
}

const EARTH_RADIUS_M = 6_371_000;
const MAX_SPEED_M_PER_HOUR = 150_000;
/** GPS drifts by tens of metres in a second, which is no journey. */
const MIN_JUMP_M = 1000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Haversine distance in metres. */
export function distanceM(a: Point, b: Point): number {
  const chord =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function pointNorthOf(origin: Point, metres: number): Point {
  return {
    lat: origin.lat + metres / EARTH_RADIUS_M / radians(1),
    lng: origin.lng,
  };
}

const jumpM = (from: Fix, to: Fix): number =>
  distanceM(from, to) - from.accuracyM - to.accuracyM;

export function fixesAgree(a: Fix, b: Fix): boolean {
  return jumpM(a, b) < MIN_JUMP_M;
}

export function movedTooFast(from: Fix, to: Fix): boolean {
  const hours = Math.abs(to.at - from.at) / HOUR;
  return (
    !fixesAgree(from, to) && jumpM(from, to) > MAX_SPEED_M_PER_HOUR * hours
  );
}

/** The nearest branch whose radius holds the point, else the employee's own. */
export function branchFor<Branch extends Geofence>(
  point: Point,
  own: Branch,
  others: readonly Branch[],
): Branch {
  const holding = [own, ...others]
    .map(branch => ({ branch, distance: distanceM(point, branch) }))
    .filter(({ branch, distance }) => distance <= branch.radiusM)
    .sort((a, b) => a.distance - b.distance);
  return holding[0]?.branch ?? own;
}
