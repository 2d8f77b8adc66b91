import { noticeCalls } from '@attendance/contract';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { EVERYONE, publish } from '../../src/organisation/events/publish';
import { newCompany, serverForFile } from '../support';

const server = serverForFile();

test('a phone that reconnects gets what it missed, and nothing of a colleague or another company', async () => {
  const other = await newCompany(server);
  const company = await newCompany(server);
  const [sari, budi] = [await company.hire(), await company.hire()];
  const first = await sari.listen();
  first.close();

  await budi.clock('in');
  await server.db.write(other, tx =>
    publish(tx, other.companyId, 'punch', [EVERYONE]),
  );
  const missed = await sari.clock('in');
  const second = await sari.listen(first.lastId);
  expect(await second.next('punch')).toMatchObject({ id: missed.id });
  second.close();
});

test('a client that never reads is dropped, and the others miss nothing', async () => {
  const { hr, companyId } = await newCompany(server);
  const reader = await hr.listen();
  const accepted = once(server.app.server, 'connection');
  const stalled = connect(Number(new URL(server.url).port), '127.0.0.1').on(
    'error',
    () => {},
  );
  stalled.write(
    `GET /events HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${hr.token}\r\n\r\n`,
  );
  await once(stalled, 'readable');
  const [serverSide] = await accepted;

  const filler = 'x'.repeat(200_000);
  for (let n = 0; n < 200 && !serverSide.destroyed; n++) {
    await server.db.write({ companyId }, tx =>
      publish(tx, companyId, 'support', [hr.id], { n, filler }),
    );
    expect((await reader.next('support')).n).toBe(n);
  }
  expect(serverSide.destroyed).toBe(true);
  stalled.destroy();
  reader.close();
});

test('a session holds at most twenty streams', async () => {
  const { hr } = await newCompany(server);
  const streams = [];
  for (let n = 0; n < 20; n++) streams.push(await hr.listen());
  expect((await hr.try(noticeCalls.events)).body.code).toBe(
    'too_many_attempts',
  );
  for (const stream of streams) stream.close();
});
