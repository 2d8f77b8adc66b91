import { newScanner } from '../apps/server/test/months/payroll';
import { REASON, ask } from '../apps/server/test/requests/team';
import { iso, setTime } from '../apps/server/test/support/world';
import { expect, expectAccessible, test } from './support';

test('an employee sees what looks wrong with a day, and is offered its correction', async ({
  company,
  newPhone,
}) => {
  const sari = await company.hire({ employeeNumber: '7' });
  const scan = await newScanner(company);
  setTime('2027-03-04 07:00');
  await scan(
    '7',
    '03-01 12:00',
    '03-01 13:00',
    '03-01 17:00',
    '03-02 08:45',
    '03-02 17:00',
    '03-03 08:00',
  );
  await ask(sari, {
    type: 'correction',
    workDate: '2027-03-03',
    outAt: iso('2027-03-03 17:00'),
    reason: REASON,
  });
  const phone = await newPhone();
  await phone.signIn(sari);
  await phone.tap('Summary');
  await expect(phone.text('The punches do not pair up')).toBeVisible();
  await expect(phone.text('Your correction is waiting')).toBeVisible();
  await expectAccessible(phone.page);

  await phone.tap('Correct this day');
  await expect(phone.page.getByLabel('Work date')).toHaveValue('2027-03-01');
});
