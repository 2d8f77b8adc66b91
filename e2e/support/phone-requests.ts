import { requestCalls } from '@attendance/contract';
import { REASON, newTeam } from '../../apps/server/test/requests/team';
import { test as base, type Phone } from '.';

export const test = base.extend<{ team: Awaited<ReturnType<typeof newTeam>> }>({
  team: async ({ server, now }, use) => use(await newTeam(server, { now })),
});

export async function fill(phone: Phone, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await phone.page.getByLabel(label, { exact: true }).fill(value);
}

/** From the Requests tab. */
export async function startRequest(phone: Phone, type: string, fields = {}) {
  await phone.tap('New request');
  await phone.page
    .getByLabel('Type', { exact: true })
    .selectOption({ label: type });
  await fill(phone, { ...fields, Reason: REASON });
}

export const confirm = (phone: Phone, name: string) =>
  phone.page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();

export const stored = async who => (await who.call(requestCalls.list)).items;
