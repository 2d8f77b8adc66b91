import { punchCalls } from '@attendance/contract';
import { pointNorthOf } from '@attendance/rules';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { digest } from '../../src/organisation/accounts/secrets';
import { PunchQueue } from '../../src/features/clocking/punches/queue';
import { newCompany, serverForFile } from '../support';
import { FIELD_DUTY, onAnotherPhone } from './support';

const server = serverForFile();

async function crew(size: number) {
  const company = await newCompany(server, { now: '2027-03-01 08:00' });
  const people = [];
  while (people.length < size) people.push(await company.hire());
  return { ...company, people };
}

/** Over HTTP, nothing could make sure that punches fall into one batch. */
async function arrivalOf(actor, type = 'in', overrides = {}) {
  const tokenHash = digest(actor.token);
  const caller = await server.db.read
    .selectFrom('sessions')
    .select(['employeeId as id', 'companyId', 'deviceId', 'secret'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  const sent = await actor.punchBody(type, overrides);
  return { caller, sent, now: Date.now() };
}

const verdictOf = (queue, arrival) =>
  queue.clock(arrival).then(
    ({ punch, repeated }) =>
      repeated ? 'repeat' : [punch.status, ...punch.flags].join(' '),
    error => error.kind?.code ?? 'failed',
  );

function together(arrivals) {
  const queue = new PunchQueue(server.db);
  return Promise.all(arrivals.map(arrival => verdictOf(queue, arrival)));
}

it('gives each punch of a rush its own verdict, in one transaction', async () => {
  const { people } = await crew(5);
  const arrivals = [
    await arrivalOf(people[0]),
    await arrivalOf(people[1], 'in', { metres: 500 }),
    await arrivalOf(people[2], 'in', FIELD_DUTY),
    await arrivalOf(people[3], 'in', { signature: 'AAAA' }),
    await arrivalOf(people[4]),
  ];
  const write = vi.spyOn(server.db, 'write');
  expect(await together(arrivals)).toEqual([
    'valid',
    'outside_radius',
    'flagged outside_radius',
    'bad_proof',
    'valid',
  ]);
  expect(write).toHaveBeenCalledOnce();
  write.mockRestore();
  const homes = people.map(person => person.call(punchCalls.today));
  expect((await Promise.all(homes)).map(home => home.lastPunch?.id)).toEqual(
    arrivals.map(({ sent }, n) => (n % 2 ? undefined : sent.id)),
  );
});

it('stores one punch for a double tap, a second clock-in or a borrowed id', async () => {
  const { people } = await crew(2);
  const first = await arrivalOf(people[0]);
  expect(
    await together([
      first,
      first,
      await arrivalOf(people[0]),
      await arrivalOf(people[1], 'in', { id: first.sent.id }),
    ]),
  ).toEqual(['valid', 'repeat', 'sequence', 'conflict']);
});

it('notices two people who clock from one phone at the same moment', async () => {
  const { people } = await crew(3);
  const sharer = await onAnotherPhone(people[1], people[0].deviceId);
  const arrivals = [people[0], sharer, people[2]].map(one => arrivalOf(one));
  expect(await together(await Promise.all(arrivals))).toEqual([
    'flagged shared_device',
    'flagged shared_device',
    'valid',
  ]);
});

it('notices two emulators that clock at the very same spot and moment', async () => {
  const { people, branch } = await crew(2);
  const faked = { ...pointNorthOf(branch, 30), hints: ['emulator'] };
  const arrivals = people.map(one => arrivalOf(one, 'in', faked));
  expect(await together(await Promise.all(arrivals))).toEqual([
    'valid',
    'flagged hints',
  ]);
});

it('stores the others when the database cannot store one of them', async () => {
  const { people } = await crew(3);
  const arrivals = await Promise.all(people.map(one => arrivalOf(one)));
  arrivals[1].sent.method = null;
  expect(await together(arrivals)).toEqual(['valid', 'failed', 'valid']);
});

it('judges any punches at once as it would one after another', async () => {
  const attempt = fc.record({
    who: fc.nat(2),
    type: fc.constantFrom('in', 'out'),
    change: fc.constantFrom(
      {},
      {},
      FIELD_DUTY,
      { metres: 500 },
      { mockDetected: true },
    ),
  });
  const arrivalsFor = async attempts => {
    const { people } = await crew(3);
    const arrivals = [];
    for (const [n, { who, type, change }] of attempts.entries()) {
      const arrival = await arrivalOf(people[who], type, change);
      arrivals.push({ ...arrival, now: arrival.now + n * 100 });
    }
    return arrivals;
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(attempt, { minLength: 8, maxLength: 14 }),
      async attempts => {
        const singly = [];
        for (const arrival of await arrivalsFor(attempts))
          singly.push(...(await together([arrival])));
        expect(await together(await arrivalsFor(attempts))).toEqual(singly);
      },
    ),
    { seed: 9, numRuns: 4 },
  );
});
