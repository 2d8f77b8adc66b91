import { punchCalls, requestCalls } from '@attendance/contract';
import { pointNorthOf } from '@attendance/rules';
import assert from 'node:assert/strict';
import {
  PASSWORD,
  newCompany,
  startServer,
} from '../../../server/test/support/world';
import { Phone } from './phone.mjs';

const pdf = {
  name: 'Surat dokter 100%.pdf',
  bytes: Buffer.from('%PDF-1.4\n'.padEnd(64)),
};

/** A new employee's first day in a release bundle, on the real server: the slip, a punch, a restart and a sick note. */
export async function liveFirstDay(release) {
  const server = await startServer();
  const company = await newCompany(server, { now: '2027-03-01 07:55' });
  const sari = await company.add({ fullName: 'Sari Dewi' });
  const phone = new Phone({
    ...release,
    pdf,
    place: pointNorthOf(company.branch, 40),
  });
  const read = async ({ path }) => {
    const authorization = `Bearer ${phone.keychain.get('session').password}`;
    return (
      await fetch(server.url + path, { headers: { authorization } })
    ).json();
  };
  try {
    const slip = new URLSearchParams({ server: server.url, login: sari.email });
    phone.start(`hadir://activate?${slip}`);
    await phone.tap('Enter my code');
    assert(phone.splashHidden, 'The splash still covers the app');
    await phone.type('Activation code', sari.activationCode);
    await phone.type('New password', PASSWORD);
    await phone.tap('Activate');

    await phone.tap('Clock In');
    await phone.see('40 m');
    phone.cancelsPrompt = true;
    await phone.tap('Clock In');
    await phone.until('the prompt', () => phone.prompts === 1);
    phone.cancelsPrompt = false;
    // The button takes no tap until the cancelled try has ended.
    await phone.until('the second prompt', () => {
      const button = phone.screen.find('Clock In');
      if (button && phone.prompts < 2) phone.screen.tap(button);
      return phone.prompts >= 2;
    });
    await phone.see('Clock Out');
    const { type, status } = (await read(punchCalls.today)).lastPunch;
    assert.deepEqual(
      { type, status, keys: phone.keys.length },
      { type: 'in', status: 'valid', keys: 1 },
    );

    await phone.until('its reminders', () => phone.reminders.size > 0);

    phone.stop();
    phone.start();
    await phone.see('Clock Out');
    await phone.tap('Report sick');
    await phone.type('Reason', 'Fever since noon');
    await phone.tap('Add PDF');
    await phone.see(pdf.name);
    await phone.tap('Submit');
    await phone.see('Pending at level 1');
    const [request] = (await read(requestCalls.list)).items;
    assert.equal(request.attachment.name, pdf.name);
  } finally {
    phone.stop();
    await server.close();
  }
}
