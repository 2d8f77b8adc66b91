import { on } from 'node:events';
import { Readable } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { workerFile } from '../workers';
import { inBatches, type ExportSheet } from './write';

/** Enough to keep the writer busy while more rows are read. */
const BATCHES_AHEAD = 32;

/** `writeXlsx` for a whole company: this thread only reads the rows, while another writes them. */
export async function writeXlsxApart(
  sheets: readonly ExportSheet[],
): Promise<Readable> {
  const worker = new Worker(workerFile(import.meta.url, 'write'), {
    workerData: sheets.map(({ name, columns }) => ({ name, columns })),
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  const answers = on(worker, 'message');
  const output: Uint8Array[] = [];
  // The file's end comes as an answer of its own.
  let awaited = 1;
  async function send(json: string | null, leave: number): Promise<void> {
    worker.postMessage(json);
    for (awaited++; awaited > leave; awaited--) {
      const [pieces] = (await answers.next()).value as [Uint8Array[]];
      output.push(...pieces);
    }
  }
  try {
    for (const sheet of sheets) {
      for await (const batch of inBatches(sheet.rows))
        await send(JSON.stringify(batch), BATCHES_AHEAD);
      await send(null, sheet === sheets.at(-1) ? 0 : BATCHES_AHEAD);
    }
  } finally {
    await worker.terminate();
  }
  // Joining the pieces would hold the file in memory twice.
  return Readable.from(output);
}
