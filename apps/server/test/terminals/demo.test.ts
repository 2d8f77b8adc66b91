import {
  accountCalls,
  demoTerminalCalls,
  kioskCalls,
  punchCalls,
  terminalCalls,
} from '@attendance/contract';
import { expect, it, onTestFinished } from 'vitest';
import { DEMO_PASSWORD } from '../../src/entry/demo/cast';
import { prepareDemo } from '../../src/entry/demo/demo';
import { Actor, setTime, startServer } from '../support';

it("the demo's simulator scans through the real receiver, leaves HR something to settle, and pairs its kiosk", async () => {
  setTime('2027-03-01 07:55');
  const server = await startServer({}, prepareDemo);
  onTestFinished(() => server.close());
  async function signIn(name: string) {
    const actor = new Actor(server.url);
    const body = {
      email: `${name}@demo.example`,
      password: DEMO_PASSWORD,
      deviceId: name,
    };
    return Object.assign(
      actor,
      await actor.call(accountCalls.signIn, { body }),
    );
  }
  const [sari, hr] = [await signIn('sari'), await signIn('dewi')];

  expect(await sari.call(demoTerminalCalls.scan, { body: {} })).toMatchObject({
    reply: 'OK: 1',
  });
  expect((await sari.call(punchCalls.today)).lastPunch).toMatchObject({
    source: 'terminal',
    type: 'in',
  });
  await sari.call(demoTerminalCalls.scan, { body: { stranger: true } });
  const { items } = await hr.call(terminalCalls.pins);
  expect(
    items.map(pin => [pin.pin, pin.state, pin.suggestion?.fullName]).sort(),
  ).toEqual([
    ['1005', 'matched', undefined],
    ['27', 'unknown', 'Rizky Pratama'],
    ['9001', 'unknown', undefined],
  ]);

  const link = await hr.fetch('/demo/kiosk', { redirect: 'manual' });
  const [, code] = link.headers.get('location').split('#');
  expect((await hr.try(kioskCalls.pair, { body: { code } })).status).toBe(200);
});
