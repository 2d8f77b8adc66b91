import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { watchPolicy } from './support/office';

/** A key with no text, or a value that was never filled in. */
const UNTRANSLATED =
  /\b(office|common|people|months|roster|requests|fraud|terminals|support)\.[a-z]+\w*\b|\{\{/;

async function checkPage(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  const tabs = await page.getByRole('tab').all();
  for (const tab of tabs.length > 0 ? tabs : [undefined]) {
    await tab?.click();
    await expect(
      page.getByRole('progressbar', { name: /^(Loading|Memuat)$/ }),
    ).toHaveCount(0);
    expect(await page.getByRole('main').innerText()).not.toMatch(UNTRANSLATED);
    await test.step(page.url(), () => expectAccessible(page));
  }
}

for (const [theme, locale] of [
  ['dark', 'en-GB'],
  ['light', 'id-ID'],
]) {
  test.describe(`${theme}, ${locale}`, () => {
    test.use({ demo: true, now: '2027-03-17 09:40', locale });

    test('every page passes axe and keeps to the content security policy', async ({
      page,
      baseURL,
    }) => {
      test.setTimeout(600_000);
      const violations = await watchPolicy(page);
      const hosts = new Set<string>();
      page.on('request', request => hosts.add(new URL(request.url()).origin));
      await page.goto('/office/');
      if (theme === 'light')
        await page.getByRole('button', { name: 'Gunakan tema terang' }).click();
      await expect(page.locator('html')).toHaveAttribute(
        'data-mantine-color-scheme',
        theme,
      );
      await page.getByRole('button', { name: /^Dewi Lestari/ }).click();

      const links = page.getByRole('navigation').getByRole('link');
      await expect(links.first()).toBeVisible();
      for (const link of await links.all()) {
        await link.click();
        await expect(link).toHaveAttribute('aria-current', 'page');
        await checkPage(page);
      }
      for (const [list, row] of [
        ['employees', /^Budi Santoso/],
        ['terminals', /./],
      ] as const) {
        await page.goto(`/office/${list}`);
        await page
          .locator('tbody')
          .getByRole('button', { name: row })
          .first()
          .click();
        await expect(page.getByRole('tab').first()).toBeVisible();
        await checkPage(page);
      }
      expect(violations).toEqual([]);
      expect([...hosts]).toEqual([baseURL]);
    });
  });
}
