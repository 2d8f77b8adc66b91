import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { FileStore } from './store';

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Files in an S3-compatible store. The keys are always given, so the client looks nowhere else for them. */
export function s3Store({
  endpoint,
  bucket: Bucket,
  region,
  ...credentials
}: S3Settings): FileStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
    // Many self-hosted stores refuse the newer checksum headers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  return {
    put: async (Key, Body) =>
      void (await client.send(new PutObjectCommand({ Bucket, Key, Body }))),
    async get(Key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
      return Buffer.from((await Body?.transformToByteArray()) ?? []);
    },
    remove: async Key =>
      void (await client.send(new DeleteObjectCommand({ Bucket, Key }))),
  };
}
