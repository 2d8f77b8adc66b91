import { companyCalls, terminalCalls } from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { expect, it } from 'vitest';
import { zktecoScans } from '../../src/features/terminals/simulator';
import { setTime } from '../support';
import { installation } from '../support/command';

const PEOPLE = 40;
const DATES = datesIn({ from: '2027-03-01', to: '2027-03-31' });

it("after kill -9 during an upload and the terminal's resend, nothing is lost or doubled", async () => {
  setTime('2027-04-02 09:00');
  const { server, company, restart } = await installation();
  const { hr, branch, add, summary } = company;
  await hr.call(companyCalls.update, { body: { startsOn: DATES[0] } });
  const people = await Promise.all(
    Array.from({ length: PEOPLE }, (_, pin) =>
      add({ employeeNumber: String(pin) }),
    ),
  );
  await hr.call(terminalCalls.create, {
    body: {
      name: 'Gate',
      branchId: branch.id,
      serial: 'GATE1',
      kind: 'zkteco',
    },
  });
  const upload = async (date: string) => {
    const scans = people.flatMap((_, pin) =>
      ['07:55:00', '17:05:00'].map(time => ({
        pin: String(pin),
        wallTime: `${date} ${time}`,
      })),
    );
    const { url, method, payload } = zktecoScans('GATE1', scans);
    return (await fetch(server.url + url, { method, body: payload })).text();
  };

  // The kill comes with the first acknowledgement after these, while the other batches are on their way.
  const acknowledged = new Set(DATES.slice(0, 3));
  for (const date of acknowledged) await upload(date);
  const racing = DATES.slice(3).map(async date => {
    if ((await upload(date)).startsWith('OK')) acknowledged.add(date);
  });
  await Promise.any(racing);
  await server.kill();
  await Promise.allSettled(racing);

  await restart();
  const lastAcknowledged = [...acknowledged].at(-1);
  for (const date of DATES.filter(
    each => !acknowledged.has(each) || each === lastAcknowledged,
  )) {
    expect(await upload(date)).toBe(`OK: ${2 * PEOPLE}`);
  }
  for (const person of people) {
    const { presentDays, punches } = await summary(person);
    expect([presentDays, punches.length]).toEqual([31, 62]);
  }
});
