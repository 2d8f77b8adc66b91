import type { Turn } from '@attendance/contract';
import { CHALLENGE_LIFE, type Instant } from '@attendance/rules';
import { createHmac, timingSafeEqual } from 'node:crypto';

/** A session or a kiosk. */
interface Holder {
  secret: string;
}

/** A challenge is its own time, signed with its holder's secret, so nothing is stored. */
export function issueChallenge({ secret }: Holder, now: Instant): string {
  return `${now}.${createHmac('sha256', secret).update(String(now)).digest('hex').slice(0, 32)}`;
}

export function wasIssuedTo(holder: Holder, challenge: string): boolean {
  const sent = Buffer.from(challenge);
  const expected = Buffer.from(
    issueChallenge(holder, Number.parseInt(challenge)),
  );
  return sent.length === expected.length && timingSafeEqual(sent, expected);
}

export function challengeHolds(
  holder: Holder,
  challenge: string,
  now: Instant,
): boolean {
  return (
    Math.abs(now - Number.parseInt(challenge)) <= CHALLENGE_LIFE &&
    wasIssuedTo(holder, challenge)
  );
}

export function turnFor(challenge: string): Turn {
  return Number.parseInt(challenge.slice(-1), 16) % 2 ? 'left' : 'right';
}
