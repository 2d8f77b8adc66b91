import type { Turn } from '@attendance/contract';
import { MINUTE, type Instant } from '@attendance/rules';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Caller } from '../../../organisation/accounts/callers';

const LIFE = 5 * MINUTE;

/** A challenge is its own time, signed with the session's secret, so nothing is stored. */
export function issueChallenge(
  { secret }: Pick<Caller, 'secret'>,
  now: Instant,
): string {
  return `${now}.${createHmac('sha256', secret).update(String(now)).digest('hex').slice(0, 32)}`;
}

export function challengeHolds(
  caller: Caller,
  challenge: string,
  now: Instant,
): boolean {
  const issuedAt = Number.parseInt(challenge);
  const [sent, expected] = [
    Buffer.from(challenge),
    Buffer.from(issueChallenge(caller, issuedAt)),
  ];
  return (
    Math.abs(now - issuedAt) <= LIFE &&
    sent.length === expected.length &&
    timingSafeEqual(sent, expected)
  );
}

export function turnFor(challenge: string): Turn {
  return Number.parseInt(challenge.slice(-1), 16) % 2 ? 'left' : 'right';
}
