import type { Page } from '@playwright/test';

export const dialog = (page: Page) => page.getByRole('dialog');

export const menuLink = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name });

/** Picks an option of one of the back office's selects. */
export async function choose(
  page: Page,
  label: string,
  option: string | RegExp,
) {
  await page.getByRole('textbox', { name: label, exact: true }).last().click();
  await page.getByRole('option', { name: option }).click();
}

export function csvFile(lines: string[], name = 'karyawan.csv') {
  return {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}

/** A list that grows with whatever the content security policy blocks. */
export async function watchPolicy(page: Page) {
  const violations: string[] = [];
  await page.exposeFunction('reportViolation', (text: string) =>
    violations.push(text),
  );
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', event =>
      window.reportViolation(`${event.violatedDirective} ${event.sourceFile}`),
    ),
  );
  return violations;
}
