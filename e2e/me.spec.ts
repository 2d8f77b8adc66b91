import { approvalCalls } from '@attendance/contract';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PDF } from '../apps/server/test/requests/team';
import { slipLink } from '../packages/client/src/slip-link';
import { PASSWORD, expect, expectAccessible } from './support';
import { findChromium } from './support/chromium.js';
import { confirm, fill, startRequest, test } from './support/phone-requests';

// A browser takes loopback for secure, unless it goes by another name.
test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP hadir.test 127.0.0.1',
      '--no-proxy-server',
    ],
  },
});

async function attachPdf(phone, name) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add PDF');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: PDF });
  await expect(phone.text(name)).toBeVisible();
}

test("a slip's link activates self-service, which asks and approves, cannot clock, and is the person's one device", async ({
  team,
  server,
  phone,
  newPhone,
}) => {
  const blocked = [];
  phone.page.on('console', line => {
    if (line.text().includes('Content Security Policy'))
      blocked.push(line.text());
  });
  const sari = await team.add({
    fullName: 'Sari',
    email: 'sari+toko@test.example',
    managerId: team.manager.id,
  });
  await phone.page.goto(slipLink(server.url, sari.email));
  await expect(phone.button('Open the app')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Enter my code');
  await fill(phone, {
    'Activation code': sari.activationCode,
    'New password': PASSWORD,
  });
  await phone.tap('Activate');
  await expect(phone.button('Make a request')).toBeVisible();
  await expect(phone.button(/^Next seven days/)).toBeVisible();
  await expect(phone.button('Clock In')).toHaveCount(0);
  await expectAccessible(phone.page);

  await phone.page.reload();
  await phone.tap('Requests');
  await startRequest(phone, 'Sick leave');
  await attachPdf(phone, '100%.pdf');
  await phone.tap('Submit');
  await phone.tap(/Sick leave.*Pending/);
  await phone.tap(/^100%\.pdf/);
  await expect(phone.page.getByTitle('100%.pdf')).toBeVisible();
  await phone.tap('Close');
  await phone.page.goBack();

  const manager = await newPhone({ viewport: { width: 1280, height: 720 } });
  await manager.page.goto('/me/');
  await manager.submitSignIn(team.manager.employee.email);
  await manager.tap(/^Approvals\s*1$/);
  await manager.tap('Approve');
  await expectAccessible(manager.page);
  await confirm(manager, 'Approve');
  await expect(phone.button(/Sick leave.*Pending at level 2/)).toBeVisible();

  const app = await newPhone();
  await app.open();
  await app.submitSignIn(sari.email);
  await expect(phone.text('Signed in on another device')).toBeVisible();
  expect(blocked).toEqual([]);
});

test("on plain HTTP a slip is followed, and a draft's attachment outlives a reload", async ({
  team,
  server,
  phone,
}) => {
  const address = `http://hadir.test:${new URL(server.url).port}`;
  await phone.page.goto(slipLink(address, team.employee.employee.email));
  expect(await phone.page.evaluate(() => isSecureContext)).toBe(false);
  await expect(phone.text(/once this server has an https/)).toBeVisible();
  await phone.tap('I already have a password');
  await fill(phone, { Password: PASSWORD });
  await phone.tap('Sign in');
  await phone.tap('Requests');
  await startRequest(phone, 'Sick leave');
  await attachPdf(phone, 'Surat dokter.pdf');
  await phone.page.route('**/files', route => route.abort());
  await phone.tap('Submit');
  await expect(phone.button(/Sick leave.*Draft/)).toBeVisible();
  await phone.page.goto('about:blank');
  await phone.page.unrouteAll();
  await phone.page.goto(`${address}/me/`);
  await expect
    .poll(async () => (await team.hr.call(approvalCalls.all)).items)
    .toMatchObject([{ attachment: { name: 'Surat dokter.pdf' } }]);
});

test('self-service holds nothing of the demo or the simulated device', () => {
  const folder = join(import.meta.dirname, '../dist/me/assets');
  const scripts = readdirSync(folder).filter(name => name.endsWith('.js'));
  expect(scripts.length).toBeGreaterThan(0);
  expect(
    scripts.filter(name =>
      /simulated-?device|auth\.demoAccounts|RSASSA/i.test(
        readFileSync(join(folder, name), 'utf8'),
      ),
    ),
  ).toEqual([]);
});
