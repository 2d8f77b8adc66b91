import { sheetRefusals } from '@attendance/contract';
import { Piscina } from 'piscina';
import { Refusal } from '../http/refusal';
import { workerFile } from '../workers';
import type { Sheet } from './sheet';
import type { XlsReading } from './xls.worker';

const PATIENCE_MS = 30_000;

/** The reader trusts the sizes that a file states, so it runs where its time and memory can be cut off. */
export async function readOldWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const pool = new Piscina<Uint8Array, XlsReading>({
    filename: workerFile(import.meta.url, 'xls'),
    minThreads: 0,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  const reading = await pool
    .run(bytes, { signal: AbortSignal.timeout(PATIENCE_MS) })
    .catch((): XlsReading => ({ refused: 'damaged_workbook' }))
    .finally(() => pool.destroy());
  if ('sheets' in reading) return reading.sheets;
  throw new Refusal(sheetRefusals[reading.refused], reading.values);
}
