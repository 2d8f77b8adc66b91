import { accountCalls, fileCalls, peopleCalls } from '@attendance/contract';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { findProgram } from '../../../../scripts/programs.js';
import { Actor } from '../support';
import {
  command,
  installation,
  spawnServer,
  temporaryFolder,
} from '../support/command';
import { pdf } from './workload';

test('serve listens on loopback, keeps its files private, and has no demo accounts or preview', async () => {
  const { company, server, data } = await installation({
    data: join(await temporaryFolder(), 'data'),
  });
  await company.hr.call(fileCalls.upload, { files: { file: pdf() } });

  expect(new URL(server.url).hostname).toBe('127.0.0.1');
  for (const name of ['.', ...readdirSync(data, { recursive: true })]) {
    expect([name, statSync(join(data, name)).mode & 0o077]).toEqual([name, 0]);
  }
  for (const path of ['/app/', '/demo/accounts'])
    expect((await company.hr.fetch(path)).status).toBe(404);
});

test('the terminal port serves terminals and nothing else', async () => {
  const { server } = await installation({ args: ['--terminal-port', '0'] });
  await expect.poll(server.output).toMatch('Terminals alone');
  const [, url] = /Terminals alone: (\S+)/.exec(server.output());
  for (const path of ['/health', '/office/', '/today'])
    expect((await fetch(url + path)).status).toBe(404);
});

test('both ports listen on the address that is asked for', async ({ skip }) => {
  skip(
    process.platform !== 'linux',
    'only Linux has a second loopback address',
  );
  const { server } = await installation({
    args: ['--host', '127.0.0.2', '--terminal-port', '0'],
  });
  await expect.poll(server.output).toMatch('Terminals alone');
  const [, url] = /Terminals alone: (\S+)/.exec(server.output());
  for (const each of [server.url, url]) {
    expect(new URL(each).hostname).toBe('127.0.0.2');
    const response = await fetch(`${each}/iclock/getrequest?SN=NEW1`);
    expect(response.headers.get('content-type')).toMatch('text/plain');
  }
});

test('a forwarded address counts only when it comes from a named proxy', async () => {
  async function sixthGuess(args) {
    const stranger = new Actor((await installation({ args })).server.url);
    let status;
    for (let n = 1; n <= 6; n++) {
      ({ status } = await stranger.fetch(accountCalls.signIn.path, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': `127.0.1.${n}`,
        },
        body: JSON.stringify({
          email: 'hr@test.example',
          password: 'a guess',
          deviceId: 'x',
        }),
      }));
    }
    return status;
  }
  expect(await sixthGuess([])).toBe(429);
  expect(await sixthGuess(['--trust-proxy', '127.0.0.1'])).toBe(401);
});

test('a certificate and its key turn HTTPS on', async ({ skip }) => {
  skip(!findProgram(['openssl']), 'openssl is not installed');
  const { data, env } = await installation();
  const [cert, key] = [join(data, 'cert.pem'), join(data, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...request.split(' '), '-keyout', key, '-out', cert],
    { stdio: 'ignore' },
  );

  const { url } = await spawnServer(data, {
    env,
    args: ['--tls-cert', cert, '--tls-key', key],
  });
  const [response] = await once(
    get(`${url}/health`, { ca: readFileSync(cert) }),
    'response',
  );
  expect([url.slice(0, 6), response.resume().statusCode]).toEqual([
    'https:',
    200,
  ]);
  await expect(
    spawnServer(data, { env, args: ['--tls-cert', cert] }),
  ).rejects.toThrow('together');
});

test('reset-access signs a user out of a running server and lets them back in', async () => {
  const { company, data, env, server } = await installation();
  const stream = await company.hr.listen();
  const { stdout } = await command(
    ['reset-access', '--data', data, '--email', ' HR@test.example'],
    env,
  );

  expect(await stream.next('session')).toEqual({ code: 'signed_out' });
  const hr = await new Actor(server.url).activate(
    'hr@test.example',
    /\d{8}/.exec(stdout)[0],
  );
  expect((await hr.call(peopleCalls.profile)).role).toBe('hr');
  await expect(
    command(
      ['reset-access', '--data', data, '--email', 'who@test.example'],
      env,
    ),
  ).rejects.toThrow('No active employee');
});

test('init adds a separate company each time, and names what is wrong with its options', async () => {
  const { data, env, server } = await installation();
  const init = email =>
    command(
      [
        'init',
        '--data',
        data,
        '--company',
        'Other',
        '--name',
        'Oki',
        '--email',
        email,
        '--json',
      ],
      env,
    );
  const other = await new Actor(server.url).activate(
    'oki@test.example',
    JSON.parse((await init('oki@test.example')).stdout).activationCode,
  );

  expect(
    (await other.call(peopleCalls.list)).items.map(each => each.fullName),
  ).toEqual(['Oki']);
  await expect(init('hr@test.example')).rejects.toThrow('already in use');
  await expect(init('not an email')).rejects.toThrow('email: Write an email');
  await expect(spawnServer(join(data, 'typo'))).rejects.toThrow(
    'holds no database',
  );
});
