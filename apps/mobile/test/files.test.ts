import { connect } from '@attendance/client';
import { MAX_FILE_BYTES, fileCalls } from '@attendance/contract';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import axios, { AxiosError } from 'axios';
import { NativeModules } from 'react-native';
import { clearDownloads, downloadFile } from '../src/services/downloads';
import {
  discardFile,
  pickPdf,
  pickPhoto,
  toUpload,
} from '../src/services/files';
import { disk, fs } from './support/disk';

beforeEach(() => disk.clear());

describe('picking', () => {
  /** Android may not know the size of what was picked. */
  function choosePdf(bytes: number, picked = {}) {
    pick.mockResolvedValue([
      {
        uri: 'content://documents/1',
        name: 'Surat dokter.pdf',
        size: null,
        hasRequestedType: true,
        ...picked,
      },
    ]);
    keepLocalCopy.mockImplementation(async () => {
      disk.set('/caches/a b/picked.pdf', bytes);
      return [
        { status: 'success', localUri: 'file:///caches/a%20b/picked.pdf' },
      ];
    });
    return pickPdf();
  }

  function choosePhoto(answer: object) {
    const { launchImageLibrary } = NativeModules.ImagePicker;
    launchImageLibrary.mockImplementation((_, done) => done(answer));
    return pickPhoto();
  }

  test('a PDF of exactly 5 MB moves out of the cache, and uploads under its own name', async () => {
    const { file } = await choosePdf(MAX_FILE_BYTES);
    expect([...disk.keys()]).toEqual([`/documents/${file.path}`]);
    expect(await toUpload(JSON.parse(JSON.stringify(file)))).toEqual({
      uri: `file:///documents/${file.path}`,
      name: 'Surat dokter.pdf',
      type: 'application/pdf',
    });
  });

  test('one byte more is too large, and leaves no copy', async () => {
    expect(await choosePdf(MAX_FILE_BYTES + 1)).toEqual({
      status: 'too_large',
    });
    expect(disk.size).toBe(0);
  });

  test('a file that the file manager let through is the wrong type', async () => {
    expect(await choosePdf(1, { hasRequestedType: false })).toEqual({
      status: 'wrong_type',
    });
  });

  test('a discarded file cannot be uploaded, and discarding it again is harmless', async () => {
    const { file } = await choosePdf(100);
    await discardFile(file);
    await discardFile(file);
    await expect(toUpload(file)).rejects.toThrow('ENOENT');
  });

  test('closing either picker is a cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickPdf()).toEqual({ status: 'cancelled' });
    expect(await choosePhoto({ didCancel: true })).toEqual({
      status: 'cancelled',
    });
  });

  test('a photo is asked for as a real JPEG, and gets the standard type', async () => {
    disk.set('/tmp/1.jpg', 2000);
    const { file } = await choosePhoto({
      assets: [{ uri: 'file:///tmp/1.jpg', type: 'image/jpg' }],
    });
    const [options] =
      NativeModules.ImagePicker.launchImageLibrary.mock.calls[0];
    expect(options.quality).toBeLessThan(1);
    expect(options.assetRepresentationMode).toBe('compatible');
    expect(file).toMatchObject({ type: 'image/jpeg', sizeBytes: 2000 });
  });
});

describe('downloading', () => {
  const onSessionEnd = jest.fn();
  const download = (name: string) =>
    downloadFile(fileCalls.download, { params: { fileRef: 'f1' } }, name);

  function serve(statusCode: number) {
    connect({
      baseUrl: () => 'https://hr.test',
      token: () => 'abc',
      onSessionEnd,
    });
    fs.downloadFile.mockImplementation(({ toFile, begin }) => {
      if (statusCode === 200) {
        begin({ statusCode, headers: { 'Content-Type': 'application/pdf' } });
        disk.set(toFile, 10);
      }
      return { jobId: 1, promise: Promise.resolve({ statusCode }) };
    });
  }

  test('a file comes with the token, and is gone after sign-out', async () => {
    serve(200);
    expect((await download('ktp.pdf')).type).toBe('application/pdf');
    expect(fs.downloadFile.mock.calls[0][0]).toMatchObject({
      fromUrl: 'https://hr.test/files/f1',
      headers: { Authorization: 'Bearer abc' },
    });
    expect(disk.size).toBe(1);
    await clearDownloads();
    expect(disk.size).toBe(0);
  });

  test.each(['../../session', '..', 'ijazah #2?.pdf', ''])(
    'the name "%s" stays inside the cache',
    async name => {
      serve(200);
      expect((await download(name)).uri).toMatch(
        /^file:\/\/\/caches\/downloads\/[\w-]+\/[\w-][\w.-]*$/,
      );
    },
  );

  test('a slow export gets two minutes, is asked for once, and is not called offline', async () => {
    serve(200);
    const ordinaryCall = jest.spyOn(axios, 'request');
    jest.useFakeTimers();
    fs.downloadFile.mockImplementation(({ readTimeout }) => {
      jest.advanceTimersByTime(readTimeout);
      return { jobId: 1, promise: Promise.reject(new Error('timeout')) };
    });
    await expect(download('recap.xlsx')).rejects.toMatchObject({
      code: 'timeout',
    });
    jest.useRealTimers();
    expect(fs.downloadFile.mock.calls[0][0].readTimeout).toBe(120_000);
    expect(ordinaryCall).not.toHaveBeenCalled();
  });

  test("a refusal has the server's code, and ends a session that is over", async () => {
    serve(401);
    const data = { code: 'other_device', message: 'Signed in elsewhere' };
    jest
      .spyOn(axios, 'request')
      .mockRejectedValue(new AxiosError('', '', {}, {}, { status: 401, data }));
    await expect(download('ktp.pdf')).rejects.toMatchObject(data);
    expect(onSessionEnd).toHaveBeenCalledWith('other_device');
  });
});
