import { noticeCalls, punchCalls } from '@attendance/contract';
import { expect, it, vi } from 'vitest';
import { newCompany, serverForFile, setTime } from '../support';
import { installation } from '../support/command';
import {
  COLLEAGUE,
  casesOf,
  enrol,
  onAnotherPhone,
  outcome,
  patient,
  review,
  selfieOf,
  trySelfie,
} from './support';

const server = serverForFile();

async function enrolled() {
  const company = await newCompany(server, { now: '2027-03-01 08:00' });
  const sari = await company.hire();
  await enrol(sari);
  return { ...company, sari };
}

async function settled(actor, { id }) {
  await server.app.jobs.runDue();
  return outcome(await actor.try(punchCalls.read, { params: { id } }));
}

it('saves a punch whose verdict is late at its arrival time, and settles it afterwards', async () => {
  const { sari, summary } = await enrolled();
  const phone = await onAnotherPhone(sari);
  server.app.faces.verdictWithin = 0;
  const late = await trySelfie(phone, 'in');
  expect(outcome(late)).toBe('flagged face_pending new_device');
  setTime('2027-03-01 08:30');
  expect(await settled(phone, late.body)).toBe('valid');
  expect(outcome(await phone.tryClock('out'))).toBe('valid');
  expect(await summary(sari)).toMatchObject({ presentDays: 1, lateMinutes: 0 });
});

it("leaves a late failure to HR, and never overrules HR's decision", async () => {
  const { sari, hr } = await enrolled();
  server.app.faces.verdictWithin = 0;
  const { body: wrong } = await trySelfie(sari, 'in', { person: COLLEAGUE });
  expect(await settled(sari, wrong)).toBe('flagged face_check');
  expect((await casesOf(hr))[0].faceFault).toBe('no_match');
  expect((await sari.call(noticeCalls.list)).items).toMatchObject([
    { code: 'selfie_failed' },
  ]);
  const { body: right } = await trySelfie(sari, 'out');
  await review(hr, right, 'void', 'Left early');
  expect(await settled(sari, right)).toMatch(/^voided/);
});

it('loses nothing when a worker dies in the middle of a check', async () => {
  const { sari } = await enrolled();
  patient(server);
  const { faces } = server.app;
  const read = faces.read.bind(faces);
  vi.spyOn(faces, 'read').mockImplementationOnce(tasks => {
    // Enough work for the worker to be still at it when it is ended.
    const reading = read([...tasks, ...tasks, ...tasks]);
    for (const thread of faces.pool.threads) void thread.terminate();
    return reading;
  });
  const answer = await trySelfie(sari, 'in');
  expect(answer.status).toBe(201);
  // The first retry can meet another worker that is still ending.
  await expect
    .poll(() => settled(sari, answer.body), { timeout: 60_000 })
    .toBe('valid');
  expect(outcome(await trySelfie(sari, 'out'))).toBe('valid');
}, 120_000);

it('settles the selfies of a rush after the server was killed', async () => {
  setTime('2027-03-01 08:00');
  const {
    company,
    server: running,
    restart,
  } = await installation({ env: { FACE_WORKERS: '1' } });
  const people = await Promise.all(
    Array.from({ length: 14 }, () => company.hire()),
  );
  const selfies = [];
  for (const person of people) {
    await enrol(person);
    selfies.push(await selfieOf(person, 'in'));
  }
  const answers = people.map((person, n) =>
    person.try(punchCalls.create, selfies[n]),
  );
  const waiting = await Promise.any(
    answers.map(async answer => {
      const { body } = await answer;
      expect(body.flags).toEqual(['face_pending']);
      return body;
    }),
  );
  await running.kill();
  // Past the lease of any job that the dead server had claimed.
  setTime('2027-03-01 08:30');
  await restart();
  await expect
    .poll(
      async () =>
        (await company.hr.call(punchCalls.read, { params: waiting })).status,
      { timeout: 60_000 },
    )
    .toBe('valid');
}, 120_000);
