import { setTimeout } from 'node:timers/promises';

const LONGEST_PAUSE_MS = 60;

/** For the gap between two steps of long work: it lasts until the calls that piled up meanwhile have been served. */
export async function giveWay(): Promise<void> {
  const deadline = performance.now() + LONGEST_PAUSE_MS;
  let idleMs: number;
  do {
    const before = performance.eventLoopUtilization();
    await setTimeout(2);
    idleMs = performance.eventLoopUtilization(before).idle;
  } while (idleMs < 1 && performance.now() < deadline);
}
