import type { Page } from '@playwright/test';
import { seatBeforeCamera } from './sitter';

/** Pairs a page as a kiosk, with a drawn person before its camera. */
export async function pairKiosk(page: Page, code: string) {
  const pose = await seatBeforeCamera(page);
  const tap = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  async function photo(turn?: string) {
    await pose({ turn });
    await tap('Take photo');
  }
  await page.goto('/kiosk/');
  await page.getByLabel('Pairing code').fill(code);
  await tap('Pair');
  return {
    tap,
    photo,
    async clock(number: string) {
      await page.getByLabel('Your employee number').fill(number);
      await tap('Continue');
      await photo();
      const prompt = await page.getByText(/^Turn your head/).textContent();
      await photo(prompt.split(' ').at(-1));
    },
  };
}
