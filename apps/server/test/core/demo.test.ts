import { demoCalls } from '@attendance/contract';
import { expect, onTestFinished, test } from 'vitest';
import { prepareDemo } from '../../src/entry/demo/demo';
import { Actor, setTime, startServer } from '../support';

// Its stories are dated from today, so each weekday gives them other shifts.
test.each([
  '09 23:30',
  '10 05:30',
  '11 08:05',
  '12 13:00',
  '13 17:30',
  '14 00:10',
  '15 21:00',
])('the demo company is made on 2027-01-%s', async time => {
  setTime(`2027-01-${time}`);
  const server = await startServer({}, prepareDemo);
  onTestFinished(() => server.close());
  const { items } = await new Actor(server.url).call(demoCalls.accounts);
  expect(items.map(({ role }) => role)).toEqual(
    expect.arrayContaining(['employee', 'approver', 'hr']),
  );
});
