import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

test.use({ demo: true });

/** Opens the preview on a wide window, as the demo's employee. */
async function openAsEmployee(page: Page) {
  await page.goto('/app/');
  const phone = page.frameLocator('iframe');
  const tap = (name: string | RegExp) =>
    phone.getByRole('button', { name, exact: true }).click();
  await tap(/Dewi Lestari/);
  await tap(/^Allow/);
  await expect(phone.getByRole('button', { name: 'Home' })).toBeVisible();
  return { phone, tap };
}

test('a newcomer tries a fake GPS from the panel, turns honest, and clocks in', async ({
  page,
}) => {
  const { phone, tap } = await openAsEmployee(page);
  await expectAccessible(page);
  await page.getByLabel('A fake-GPS app is running').check();
  await tap('Clock In');
  await expect(phone.getByText('40 m', { exact: true })).toBeVisible();
  await tap('Clock In');
  await expect(
    phone.getByText('Location could not be verified').last(),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Be honest again' }).click();
  await tap('Try again');
  await tap('Clock In');
  await expect(phone.getByText(/^Clocked in at [\d:]+ WI\w+$/)).toBeVisible();
});

test("the panel's terminal clocks in the person who is signed in", async ({
  page,
}) => {
  const { phone } = await openAsEmployee(page);
  await page.getByRole('button', { name: 'Scan my finger' }).click();
  await expect(page.getByRole('status')).toContainText('OK: 1');
  await expect(phone.getByRole('button', { name: 'Clock Out' })).toBeVisible();
});

test('signing in on the second phone signs the first out', async ({ page }) => {
  const { phone, tap } = await openAsEmployee(page);
  await page.getByLabel('Second phone').check();
  await expect(phone.getByLabel('Work email')).toBeVisible();
  await tap(/Dewi Lestari/);
  await expect(phone.getByRole('button', { name: 'Home' })).toBeVisible();
  await page.getByLabel('First phone').check();
  await expect(phone.getByText('Signed in on another device')).toBeVisible();
});
