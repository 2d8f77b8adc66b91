import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import type * as Tf from '@tensorflow/tfjs';
import type * as FaceApi from '@vladmandic/face-api';
import type * as HumanApi from '@vladmandic/human';
import type { Pixels, Spot } from './geometry';

export interface FoundFace {
  mesh: readonly Spot[];
  size: number;
}

export interface Models {
  findFaces(image: Pixels): Promise<FoundFace[]>;
  describe(aligned: Pixels): number[];
}

const require = createRequire(import.meta.url);
const ON_DISK = 'file://';

/** Loads BlazeFace, FaceMesh and the recognition net from their npm packages. Nothing is downloaded. */
export async function loadModels(): Promise<Models> {
  const tf = require('@tensorflow/tfjs') as typeof Tf;
  const humanDist = dirname(require.resolve('@vladmandic/human'));
  // Human's exports map does not reach its wasm build.
  const { Human } = require(
    join(humanDist, 'human.node-wasm.js'),
  ) as typeof HumanApi;
  tf.io.registerLoadRouter(
    url =>
      (String(url).startsWith(ON_DISK)
        ? diskModel(tf, join(humanDist, '../models'), String(url))
        : null) as Tf.io.IOHandler,
  );
  const off = { enabled: false };
  const human = new Human({
    backend: 'wasm',
    wasmPath: dirname(require.resolve('@tensorflow/tfjs-backend-wasm')) + sep,
    modelBasePath: ON_DISK,
    cacheModels: false,
    cacheSensitivity: 0,
    warmup: 'none',
    debug: false,
    filter: off,
    body: off,
    hand: off,
    gesture: off,
    face: {
      detector: { maxDetected: 3, minConfidence: 0.5, rotation: true },
      iris: off,
      emotion: off,
      description: off,
    },
  });
  await human.load();

  // Loaded second, so that it finds the backend that Human has started.
  const faceApiFile =
    require.resolve('@vladmandic/face-api/dist/face-api.node-wasm.js');
  const faceApi = require(faceApiFile) as typeof FaceApi;
  const recogniser = faceApi.nets.faceRecognitionNet;
  await recogniser.loadFromDisk(join(dirname(faceApiFile), '../model'));

  const toTensor = ({ data, width, height }: Pixels): Tf.Tensor =>
    tf.tensor4d(Float32Array.from(data), [1, height, width, 3]);

  return {
    async findFaces(image) {
      const input = toTensor(image);
      try {
        const { face, error } = await human.detect(input as never);
        if (error) throw new Error(error);
        return face.map(({ mesh, box: [, , width, height] }) => ({
          mesh: mesh.map(([x, y]) => ({ x, y })),
          size: Math.max(width, height),
        }));
      } finally {
        input.dispose();
      }
    },
    describe: aligned =>
      tf.tidy(() => {
        const input = new faceApi.NetInput([toTensor(aligned) as never]);
        return Array.from(recogniser.forwardInput(input).dataSync());
      }),
  };
}

/** Without tfjs-node, tfjs reads models only over HTTP. */
function diskModel(
  tf: typeof Tf,
  folder: string,
  url: string,
): Tf.io.IOHandler {
  const read = (name: string) => readFile(join(folder, name));
  return {
    load: async () =>
      tf.io.getModelArtifactsForJSON(
        JSON.parse(String(await read(url.slice(ON_DISK.length)))),
        async manifest => [
          tf.io.getWeightSpecs(manifest),
          await Promise.all(
            manifest
              .flatMap(group => group.paths)
              .map(async name => new Uint8Array(await read(name)).buffer),
          ),
        ],
      ),
  };
}
