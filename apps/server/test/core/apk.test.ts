import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../support/world';

test("the company's APK is handed out once it lies in the data folder, and nothing else there is", async () => {
  const data = mkdtempSync(join(tmpdir(), 'hadir-apk-'));
  const server = await startServer({
    data,
    pages: join(data, 'unbuilt'),
    logger: false,
  });
  onTestFinished(async () => {
    await server.close();
    rmSync(data, { recursive: true });
  });
  const get = (path: string) => fetch(`${server.url}/me/${path}`);
  expect((await get('hadir.apk')).status).toBe(404);

  writeFileSync(join(data, 'hadir.apk'), 'PK a build');
  writeFileSync(join(data, 'secret.txt'), 'secret');
  const answer = await get('hadir.apk');
  expect(await answer.text()).toBe('PK a build');
  expect(answer.headers.get('content-type')).toBe(
    'application/vnd.android.package-archive',
  );
  expect(answer.headers.get('cache-control')).toMatch(/max-age=0$|no-store/);
  expect(await (await get('secret.txt')).text()).not.toBe('secret');
});
