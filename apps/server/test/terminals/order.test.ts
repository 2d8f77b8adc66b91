import { datesIn, formatInstant } from '@attendance/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { instant, serverForFile, setTime } from '../support';
import { addTerminal, newSite } from './site';

const server = serverForFile();
const DATES = datesIn({ from: '2027-03-04', to: '2027-03-07' });
const START = instant('2027-03-04 00:00');

/** Half-hours across Thursday to Sunday, with offsets that make double taps likely. */
const moment = fc
  .tuple(fc.nat(4 * 48 - 1), fc.constantFrom(0, 0, 45, 100, 200))
  .map(([slot, seconds]) =>
    formatInstant(
      START + (slot * 1800 + seconds) * 1000,
      'Asia/Jakarta',
      'MM-DD HH:mm:ss',
    ),
  );

const history = fc
  .uniqueArray(moment, { minLength: 1, maxLength: 24 })
  .chain(times =>
    fc.record({
      times: fc.constant(times),
      shifts: fc.array(fc.constantFrom('day', 'night', 'off'), {
        minLength: 4,
        maxLength: 4,
      }),
      appPunches: fc.subarray([
        ['2027-03-04 08:20:30', 'in'],
        ['2027-03-05 21:50:30', 'in'],
      ]),
      batches: fc.array(
        fc
          .shuffledSubarray(times, { minLength: 1 })
          .map(batch => batch.slice(0, 5)),
        { maxLength: 6 },
      ),
      rest: fc.shuffledSubarray(times, { minLength: times.length }),
    }),
  );

it('any order, batching and repetition of the same scans, among app punches, gives the same days', async () => {
  const site = await newSite(server);
  const terminals = [site.terminal, await addTerminal(server, site)];
  let pin = 100;

  await fc.assert(
    fc.asyncProperty(
      history,
      async ({ times, shifts, appPunches, batches, rest }) => {
        async function daysAfter(deliveries: string[][]) {
          setTime('2027-03-01 09:00');
          const person = await site.hire({ employeeNumber: String(++pin) });
          for (const [index, date] of DATES.entries())
            await site.assign(person, [date], site[shifts[index]]?.id ?? null);
          for (const [time, type] of appPunches) {
            setTime(time);
            await person.clock(type);
          }
          setTime('2027-03-10 12:00');
          for (const [index, batch] of deliveries.entries()) {
            await terminals[Math.min(index % 3, 1)].push(
              batch.map(time => `${pin} ${time}`),
            );
          }
          const { days, punches } = await site.summary(person);
          return {
            days: days.map(({ date, status, lateMinutes }) => [
              date,
              status,
              lateMinutes,
            ]),
            punches: punches.map(({ workDate, type, source, at }) => [
              workDate,
              type,
              source,
              at.slice(0, 16),
            ]),
          };
        }
        expect(
          await daysAfter([...batches, ...rest.map(time => [time])]),
        ).toEqual(await daysAfter([times.toSorted()]));
      },
    ),
    { seed: 5, numRuns: 15 },
  );
});
