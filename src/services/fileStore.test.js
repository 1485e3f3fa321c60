import { File } from 'expo-file-system';

import fileStore, { STALL_TIMEOUT_MS } from './fileStore';

jest.mock('expo-file-system', () => {
  const File = jest.fn();
  File.downloadFileAsync = jest.fn();
  Object.assign(File.prototype, { upload: jest.fn(), bytes: jest.fn(), move: jest.fn(), delete: jest.fn() });
  return { File, Directory: jest.fn(), Paths: {}, UploadType: {} };
});

function startUnansweredUpload() {
  jest.useFakeTimers();
  File.prototype.upload.mockReturnValue(new Promise(() => {}));
  fileStore.uploadPhoto('photo', 'https://api.example/photos', {});
  return File.prototype.upload.mock.lastCall[1];
}

afterEach(() => jest.useRealTimers());

test('aborts an upload that makes no progress', () => {
  const { signal } = startUnansweredUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(signal.aborted).toBe(true);
});

test('continues a slow upload that makes progress', () => {
  const { signal, onProgress } = startUnansweredUpload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  onProgress({ bytesSent: 1, totalBytes: 100 });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});

test('does not store a download that is a Wi-Fi login page', async () => {
  File.prototype.bytes.mockResolvedValue(Buffer.from('<html>'));

  await expect(fileStore.downloadPhoto('photo', 'https://api.example/large.jpg')).rejects.toThrow('not a JPEG');

  expect(File.prototype.move).not.toHaveBeenCalled();
});
