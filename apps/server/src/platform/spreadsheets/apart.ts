// Uploads are parsed in a process of their own. That takes seconds, and one damaged byte can make the
// workbook reader allocate without end, which in a thread would end the whole server.
import { sheetRefusals } from '@attendance/contract';
import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { Refusal } from '../refusal';

const PATIENCE_MS = 60_000;
const KEPT_FOR_MS = 60_000;
const HEAP_MB = 768;
/** Nearly all that a parse allocates lives to its end, so frequent collections free little. */
const YOUNG_HEAP_MB = 16;

/** A result comes in pieces, since unpacking it whole would hold the server up too. */
type Message<Piece> =
  | { piece: Piece }
  | { refusal: Pick<Refusal, 'kind' | 'values'> }
  | { done: true };

/** The worker's side. */
export function serveReads<Input, Piece>(
  read: (input: Input) => Iterable<Piece>,
): void {
  const send = (message: Message<Piece>): unknown => process.send?.(message);
  process.on('message', (input: Input) => {
    try {
      for (const piece of read(input)) send({ piece });
      send({ done: true });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      send({ refusal: { kind: error.kind, values: error.values } });
    }
  });
}

function start(file: string): ChildProcess {
  const worker = fork(file, {
    execArgv: [
      ...process.execArgv,
      `--max-old-space-size=${HEAP_MB}`,
      `--min-semi-space-size=${YOUNG_HEAP_MB}`,
    ],
    serialization: 'advanced',
    stdio: 'ignore',
  });
  worker.unref();
  worker.channel?.unref();
  return worker;
}

/** The server's side. It reads one file at a time, and keeps the worker for the save that follows a preview. */
export function readerApart<Input extends object, Piece>(
  file: string,
): (input: Input) => Promise<Piece[]> {
  let kept: ChildProcess | undefined;
  let idle: NodeJS.Timeout | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function read(input: Input): Promise<Piece[]> {
    clearTimeout(idle);
    const worker = kept?.connected && !kept.killed ? kept : start(file);
    const stop = (): boolean => worker.kill('SIGKILL');
    const patience = setTimeout(stop, PATIENCE_MS);
    const pieces: Piece[] = [];
    kept = worker;
    try {
      worker.send(input);
      for await (const [sent] of on(worker, 'message', { close: ['exit'] })) {
        const message = sent as Message<Piece>;
        if ('done' in message) return pieces;
        if ('refusal' in message)
          throw new Refusal(message.refusal.kind, message.refusal.values);
        pieces.push(message.piece);
      }
      throw new Refusal(sheetRefusals.heavy_workbook);
    } finally {
      clearTimeout(patience);
      idle = setTimeout(stop, KEPT_FOR_MS).unref();
    }
  }

  return input => {
    const turn = lastTurn.then(() => read(input));
    lastTurn = turn.then(
      () => undefined,
      () => undefined,
    );
    return turn;
  };
}
