import type { Zip, ZipInputFile } from 'fflate';
import { finished } from 'node:stream/promises';
import { crc32, createDeflateRaw } from 'node:zlib';

/** The zip format's number for its usual compression. */
const DEFLATE = 8;
const MOST_BYTES_PER_CHARACTER = 3;
const CHUNK_BYTES = 1024 * 1024;

/**
 * One file of a zip. Node's zlib compresses one buffer on another thread while this
 * one fills the other, so a file of any length leaves next to no garbage.
 */
export class ZipEntry {
  private readonly file: ZipInputFile;
  private readonly deflate = createDeflateRaw({
    level: 1,
    chunkSize: CHUNK_BYTES,
  });
  private filling = Buffer.alloc(0);
  private spare = Buffer.alloc(0);
  private length = 0;
  private spareIsFree: Promise<unknown> = Promise.resolve();

  constructor(zip: Zip, filename: string) {
    this.file = { filename, compression: DEFLATE, size: 0, crc: 0 };
    zip.add(this.file);
    this.deflate.on('data', (bytes: Buffer<ArrayBuffer>) =>
      this.file.ondata?.(null, bytes, false),
    );
  }

  add(text: string): this {
    const needed = this.length + MOST_BYTES_PER_CHARACTER * text.length;
    if (needed > this.filling.length)
      this.filling = Buffer.concat([this.filling], 2 * needed);
    this.length += this.filling.write(text, this.length);
    return this;
  }

  async flushIfFull(): Promise<void> {
    if (this.length >= CHUNK_BYTES) await this.flush();
  }

  async end(): Promise<void> {
    await this.flush();
    await finished(this.deflate.end());
    this.file.ondata?.(null, new Uint8Array(), true);
  }

  private async flush(): Promise<void> {
    const bytes = this.filling.subarray(0, this.length);
    this.file.size += bytes.length;
    this.file.crc = crc32(bytes, this.file.crc);
    await this.spareIsFree;
    this.spareIsFree = new Promise(resolve =>
      this.deflate.write(bytes, resolve),
    );
    [this.filling, this.spare, this.length] = [this.spare, this.filling, 0];
  }
}
