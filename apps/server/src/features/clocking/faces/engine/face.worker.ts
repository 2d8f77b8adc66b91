import type { SeenFace } from '@attendance/rules';
import sharp from 'sharp';
import { alignFace, noseOffsetOf } from './geometry';
import { loadModels, type FoundFace } from './models';
import { obscuredBy } from './obscured';
import { PRINT_SIZE, printOf, type Print } from './reuse';

export interface PhotoTask {
  /** As `cleanPhoto` leaves it. */
  photo: Uint8Array;
  /** False for someone who has not consented to a template. */
  describe: boolean;
  print: boolean;
}

export interface ReadFace extends SeenFace {
  print: Print | null;
}

/** A face smaller than this share of the largest one is a passer-by. */
const BYSTANDER_SHARE = 0.5;

const models = await loadModels();

async function readFace(task: PhotoTask): Promise<ReadFace | null> {
  const { data, info } = await sharp(task.photo)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = { data, width: info.width, height: info.height };
  const faces = await models.findFaces(image);
  const largest = Math.max(...faces.map(face => face.size));
  const offCentre = ({ mesh: [spot] }: FoundFace): number =>
    Math.hypot(
      (spot?.x ?? 0) - info.width / 2,
      (spot?.y ?? 0) - info.height / 2,
    );
  const [main, second] = faces
    .filter(face => face.size > largest * BYSTANDER_SHARE)
    .sort((a, b) => offCentre(a) - offCentre(b));
  if (!main) return null;
  const aligned = alignFace(image, main.mesh, 150, 0.25);
  return {
    noseOffset: noseOffsetOf(main.mesh),
    accompanied: second !== undefined,
    obscured: obscuredBy(aligned),
    descriptor: task.describe ? models.describe(aligned) : null,
    print: task.print
      ? printOf(alignFace(image, main.mesh, PRINT_SIZE, 0.1))
      : null,
  };
}

/** The main face of each photo, or null where there is none. */
export default async function readFaces(
  tasks: PhotoTask[],
): Promise<(ReadFace | null)[]> {
  const faces = [];
  for (const task of tasks) faces.push(await readFace(task));
  return faces;
}
