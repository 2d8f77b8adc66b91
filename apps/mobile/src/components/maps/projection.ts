import { distanceM, type Geofence, type Point } from '@attendance/rules';

export interface Spot {
  x: number;
  y: number;
}

export interface Box extends Spot {
  width: number;
  height: number;
}

export interface Projection {
  pixelsPerMetre: number;
  branch: Spot;
  position?: Spot;
}

/** Metres east and south of the origin. */
function offsetOf(point: Point, origin: Point): Spot {
  return {
    x:
      Math.sign(point.lng - origin.lng) *
      distanceM(origin, { ...origin, lng: point.lng }),
    y:
      Math.sign(origin.lat - point.lat) *
      distanceM(origin, { ...origin, lat: point.lat }),
  };
}

/** Places the whole radius and the position in the box, as large as they fit, with north up. */
export function project(
  branch: Geofence,
  position: Point | undefined,
  box: Box,
): Projection {
  const { radiusM } = branch;
  const offset = offsetOf(position ?? branch, branch);
  const left = Math.min(-radiusM, offset.x);
  const right = Math.max(radiusM, offset.x);
  const top = Math.min(-radiusM, offset.y);
  const bottom = Math.max(radiusM, offset.y);
  const pixelsPerMetre = Math.min(
    box.width / (right - left),
    box.height / (bottom - top),
  );
  const place = ({ x, y }: Spot): Spot => ({
    x: box.x + box.width / 2 + (x - (left + right) / 2) * pixelsPerMetre,
    y: box.y + box.height / 2 + (y - (top + bottom) / 2) * pixelsPerMetre,
  });
  return {
    pixelsPerMetre,
    branch: place({ x: 0, y: 0 }),
    position: position && place(offset),
  };
}

/** The side of a grid square: a round number of metres that is at least `pixels` wide. */
export function gridMetres(pixelsPerMetre: number, pixels: number): number {
  const least = pixels / pixelsPerMetre;
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find(step => step * power >= least) ?? 10);
}
