import { punchCalls } from '@attendance/contract';
import { FIELD_DUTY, onAnotherPhone } from '../apps/server/test/fraud/support';
import { expect, expectAccessible, test } from './support';

const statusOf = async (hr, { id }) =>
  (await hr.call(punchCalls.read, { params: { id } })).status;

/** Each person clocks in on field duty. The list shows the last of them first. */
async function flag(company, names: string[], fields = {}) {
  const punches = [];
  for (const fullName of names) {
    punches.push(
      await (
        await company.hire({ fullName, ...fields })
      ).clock('in', FIELD_DUTY),
    );
  }
  return punches;
}

/** Waits until the back office shows someone's punch, and takes decisions on it. */
async function expectOpen(page, name: string) {
  await expect(page.getByRole('heading', { name, level: 2 })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Void' })).toBeEnabled();
}

async function openFlagged(phone) {
  await phone.tap(/^Admin/);
  await phone.tap(/^Flagged punches/);
}

test('HR voids one punch and accepts the rest on the phone', async ({
  company,
  phone,
}) => {
  const [sari, budi, agus] = await flag(company, ['Sari', 'Budi', 'Agus']);
  await phone.signIn(company.hr);
  await openFlagged(phone);
  await expect(phone.button(/^Budi.*outside the branch radius/)).toBeVisible();
  await expectAccessible(phone.page);

  await phone.tap(/^Budi/);
  await expect(
    phone.page.getByText('500 m from Jakarta (radius 100 m), accurate to 10 m'),
  ).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Void');
  await phone.page.getByLabel('Reason').fill('No delivery today');
  await phone.page
    .getByRole('button', { name: 'Void', exact: true })
    .last()
    .click();
  await expect(phone.page.getByText('1 punch voided')).toBeVisible();

  await phone.tap('Select all shown');
  await phone.tap('Accept 2');
  await expect(phone.text('Nothing to review')).toBeVisible();
  const statuses = await Promise.all(
    [sari, budi, agus].map(punch => statusOf(company.hr, punch)),
  );
  expect(statuses).toEqual(['valid', 'voided', 'valid']);
});

test('HR sees blocked attempts and allows a shared phone', async ({
  company,
  phone,
}) => {
  const sari = await company.hire({ fullName: 'Sari' });
  const budi = await onAnotherPhone(
    await company.hire({ fullName: 'Budi' }),
    sari.deviceId,
  );
  await sari.tryClock('in', { mockDetected: true });
  await sari.clock('in');
  await budi.clock('in');
  await phone.signIn(company.hr, { theme: 'light' });
  await openFlagged(phone);
  for (const [name, shown] of [
    ['Blocked', 'The phone reported a fake location.'],
    ['Signals', '1 flagged, 1 blocked'],
    ['Shared', 'Budi & Sari'],
  ]) {
    await phone.page.getByRole('radio', { name }).click();
    await expect(phone.text(shown)).toBeVisible();
    await expectAccessible(phone.page);
  }
  await phone.tap('Allow sharing');
  await expect(phone.text('Allowed')).toBeVisible();
  expect((await budi.clock('out')).status).toBe('valid');
});

test('HR works the back office queue from the keyboard', async ({
  company,
  page,
  openOffice,
}) => {
  const hostile = '<img src=x onerror=alert(1)>';
  const punches = await flag(company, ['Dian', hostile, 'Budi', 'Agus']);
  await openOffice(company.hr, 'flagged');
  const open = name => expectOpen(page, name);
  await open('Agus');
  await expectAccessible(page);

  // A punch that arrives above must not slip under the next key press.
  const [late] = await flag(company, ['Wati']);
  await expect(page.getByRole('row', { name: /Wati/ })).toBeVisible();
  await page.keyboard.press('a');
  await open('Budi');
  await page.keyboard.press('v');
  await page
    .getByRole('textbox', { name: 'Reason' })
    .pressSequentially('java vs a van');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Void' })
    .press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await open(hostile);
  await page.keyboard.press('x');
  await page.keyboard.press('j');
  await page.getByRole('checkbox', { name: /^Select Dian/ }).click();
  await expect(page.getByRole('button', { name: 'Accept 2' })).toBeVisible();
  await page.keyboard.press('a');
  await open('Wati');
  const statuses = await Promise.all(
    [...punches, late].map(punch => statusOf(company.hr, punch)),
  );
  expect(statuses).toEqual(['valid', 'valid', 'voided', 'valid', 'flagged']);
});

test("a manager's double click accepts one punch, which they then undo", async ({
  company,
  page,
  openOffice,
}) => {
  const manager = await company.hire({ role: 'approver' });
  const punches = await flag(company, ['Sari', 'Budi'], {
    managerId: manager.id,
  });
  const statuses = () =>
    Promise.all(punches.map(punch => statusOf(company.hr, punch)));
  await openOffice(manager, 'flagged');
  await expectOpen(page, 'Budi');
  await page
    .getByRole('button', { name: 'Accept' })
    .evaluate(async (button: HTMLElement) => {
      for (const gap of [80, 170, 0]) {
        button.click();
        await new Promise(resolve => setTimeout(resolve, gap));
      }
    });
  await expectOpen(page, 'Sari');
  expect(await statuses()).toEqual(['flagged', 'valid']);

  await page.getByRole('tab', { name: 'Decided' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('No decisions yet')).toBeVisible();
  expect(await statuses()).toEqual(['flagged', 'flagged']);
});

test.describe('in the demo company', () => {
  test.use({ demo: true });

  test('a failed selfie stands beside the enrolled face', async ({ phone }) => {
    await phone.open();
    await phone.tap(/Dewi Lestari/);
    await openFlagged(phone);
    await phone.tap(/^Fitri Amaliah/);
    for (const name of ['Enrolled face', 'Selfie', 'Head turned']) {
      await expect(
        phone.page.getByRole('img', { name, exact: true }).first(),
      ).toBeAttached();
    }
    await expectAccessible(phone.page);
  });
});
