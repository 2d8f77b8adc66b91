import {
  CreateBucketCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { findProgram, freePort } from '../../../../scripts/programs.js';
import { temporaryFolder } from '../support/command';

export const weed = findProgram(['weed']);

/** A real S3-compatible store on loopback, until the test ends. It gives the server's settings for it. */
export async function startSeaweed() {
  const folder = await temporaryFolder();
  const keys = { accessKey: 'attendance', secretKey: 'not-a-real-secret' };
  const identities = [
    { name: 'test', credentials: [keys], actions: ['Admin', 'Read', 'Write'] },
  ];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'master.electionTimeout': '1s',
    'volume.max': 30,
    'volume.minFreeSpace': '0',
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
  };
  const args = Object.entries(flags).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const child = spawn(weed, ['server', ...args], {
    cwd: folder,
    stdio: 'ignore',
  });
  onTestFinished(
    async () => void (child.kill('SIGKILL') && (await once(child, 'exit'))),
  );

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const credentials = {
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
  };
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  const ready = command =>
    expect
      .poll(() => client.send(command), { timeout: 90_000, interval: 500 })
      .toBeTruthy();
  await ready(new CreateBucketCommand({ Bucket: 'attendance' }));
  await ready(
    new PutObjectCommand({ Bucket: 'attendance', Key: 'ready', Body: 'ready' }),
  );
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: 'attendance',
    S3_ACCESS_KEY_ID: keys.accessKey,
    S3_SECRET_ACCESS_KEY: keys.secretKey,
  };
}
