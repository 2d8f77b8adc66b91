import {
  faceCalls,
  monthCalls,
  punchCalls,
  reviewCalls,
  signalCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { drawPortrait } from '../../src/entry/demo/portrait';
import { Actor } from '../support/actor';

/** Two drawn people whom the engine tells apart. */
export const OWN = 1;
export const COLLEAGUE = 18;
/** Near enough to `OWN` to pass for them, unless enrolled beside them. */
export const LOOKALIKE = 8;

let takes = 0;
export const portrait = (person = OWN, turn?) =>
  drawPortrait({ person, turn, take: ++takes });
export const opposite = turn => (turn === 'left' ? 'right' : 'left');

export async function enrol(actor: Actor, person = OWN) {
  return actor.call(faceCalls.enrol, {
    body: { consent: true },
    files: { photo: await portrait(person) },
  });
}

/** A selfie punch, ready to send. `front` and `turned` may be functions of the side that the server asks for. */
export async function selfieOf(
  actor: Actor,
  type,
  { person = OWN, front, turned, ...overrides } = {},
) {
  const { challenge, turn } = await actor.call(punchCalls.today);
  const { signature, ...body } = await actor.punchBody(type, {
    method: 'selfie',
    challenge,
    ...overrides,
  });
  const frame = (given, side) =>
    typeof given === 'function'
      ? given(turn)
      : (given ?? portrait(person, side));
  return {
    body,
    files: { front: await frame(front), turned: await frame(turned, turn) },
  };
}

export async function trySelfie(actor: Actor, type, options = {}) {
  return actor.try(punchCalls.create, await selfieOf(actor, type, options));
}

/** The same person, signed in on another phone. */
export function onAnotherPhone(actor: Actor, deviceId = randomUUID()) {
  return Object.assign(new Actor(actor.url), { deviceId }).signIn(
    actor.employee.email,
  );
}

export const FIELD_DUTY = { metres: 500, fieldDuty: true, note: 'Delivery' };

export const review = (hr: Actor, { id }, decision = 'accept', reason?) =>
  hr.try(reviewCalls.review, { params: { id }, body: { decision, reason } });

export const casesOf = async (hr: Actor, query = {}) =>
  (await hr.call(reviewCalls.punches, { query })).items;

export const reasonsSeenBy = async (hr: Actor) =>
  (await hr.call(signalCalls.attempts)).items
    .map(attempt => attempt.reason)
    .reverse();

/** A refusal as `status code detail`, or a punch as `status` and its flags. */
export function outcome({ status, body }) {
  return (
    status < 300
      ? [body.status, ...body.flags]
      : [status, body.code, body.detail]
  )
    .filter(Boolean)
    .join(' ');
}

/** On a busy machine a verdict may take over three seconds, which tests of the verdict itself must not depend on. */
export function patient(server) {
  server.app.faces.verdictWithin = 60_000;
}

export const closeMarch = (hr: Actor) =>
  hr.call(monthCalls.close, {
    params: { month: '2027-03' },
    body: { override: true, stopClocking: true },
  });

export const undo = (reviewer: Actor, { id }) =>
  reviewer.try(reviewCalls.undo, { params: { id } });

export const queueOf = async (reviewer: Actor, query = {}) =>
  (await reviewer.call(reviewCalls.queue, { query })).items;
