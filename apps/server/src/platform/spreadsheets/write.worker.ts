// Each message is the JSON of some rows, or null at a sheet's end, and is answered with the file's next bytes.
import { on } from 'node:events';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { streamXlsx, type ExportCell, type ExportSheet } from './write';

const port = parentPort as MessagePort;
const messages = on(port, 'message');
const written: Uint8Array[] = [];
const answer = (): void => port.postMessage(written.splice(0));

async function* nextSheet(): AsyncGenerator<ExportCell[][]> {
  for (;;) {
    const [json] = (await messages.next()).value as [string | null];
    answer();
    if (json === null) return;
    yield JSON.parse(json) as ExportCell[][];
  }
}

await streamXlsx(
  (workerData as Omit<ExportSheet, 'rows'>[]).map(sheet => ({
    ...sheet,
    rows: nextSheet(),
  })),
  // A copy, or the whole buffer that the bytes lie in would be sent.
  bytes => written.push(new Uint8Array(bytes)),
);
answer();
