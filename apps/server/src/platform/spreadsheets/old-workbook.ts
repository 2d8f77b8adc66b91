import { sheetRefusals } from '@attendance/contract';
import { fork } from 'node:child_process';
import { Refusal } from '../refusal';
import { workerFile } from '../workers';
import type { UploadedSheet } from './sheet';
import type { XlsReading } from './xls.worker';

const PATIENCE_MS = 30_000;
const HEAP_MB = 512;

/** One damaged byte can make the reader allocate without end, and in a thread that would end the whole server. */
function readInOwnProcess(bytes: Uint8Array): Promise<XlsReading> {
  const reader = fork(workerFile(import.meta.url, 'xls'), {
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_MB}`],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: PATIENCE_MS,
    killSignal: 'SIGKILL',
  });
  return new Promise<XlsReading>((resolve, reject) => {
    reader.on('message', resolve).on('error', reject);
    reader.on('exit', () => reject(new Refusal(sheetRefusals.heavy_workbook)));
    reader.send(bytes);
  }).finally(() => reader.kill('SIGKILL'));
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Reads one xls at a time. */
export async function readOldWorkbook(
  bytes: Uint8Array,
): Promise<UploadedSheet[]> {
  const turn = lastTurn.then(() => readInOwnProcess(bytes));
  lastTurn = turn.catch(() => undefined);
  const reading = await turn;
  if ('sheets' in reading) return reading.sheets;
  throw new Refusal(sheetRefusals[reading.refused], reading.values);
}
