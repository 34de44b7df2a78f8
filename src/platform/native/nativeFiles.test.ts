import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { FileSizeError } from '../files';
import { nativeFiles } from './nativeFiles';
import { contentsByUri } from '../../../tests/support/native/fileSystemMock';
import { Platform } from '../../../tests/support/native/reactNativeMock';

jest.mock('react-native', () =>
  jest.requireActual('../../../tests/support/native/reactNativeMock'),
);
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../tests/support/native/fileSystemMock'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URIS = { ios: 'file:///tmp/Inbox/key.pem', android: 'content://documents/7' };
const KEY_BYTES = Uint8Array.of(1, 2, 3);
const CSV_FILE = { fileName: 'Level.csv', mimeType: 'text/csv', content: 'time,value' };

function pickKeyFile(operatingSystem, maxByteLength) {
  Platform.OS = operatingSystem;
  const uri = PICKED_URIS[operatingSystem];
  contentsByUri.set(uri, KEY_BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'key.pem', uri }] });
  return nativeFiles.pickFile(maxByteLength);
}

beforeEach(() => contentsByUri.clear());

it('returns the name and content of the picked file', async () => {
  expect(await pickKeyFile('ios', 3)).toEqual({ fileName: 'key.pem', bytes: KEY_BYTES });
});

it('returns null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickFile(3)).toBeNull();
});

it('rejects a file above maxByteLength', async () => {
  await expect(pickKeyFile('android', 2)).rejects.toThrow(FileSizeError);
});

it.each([3, 2])("deletes iOS's temporary copy with maxByteLength %d", async (maxByteLength) => {
  await Promise.allSettled([pickKeyFile('ios', maxByteLength)]);

  expect(contentsByUri.size).toBe(0);
});

it("keeps the user's original on Android", async () => {
  await pickKeyFile('android', 3);

  expect(contentsByUri.has(PICKED_URIS.android)).toBe(true);
});

it('shares the content under its file name', async () => {
  Platform.OS = 'android';

  await nativeFiles.shareFile(CSV_FILE);

  const [uri, options] = shareAsync.mock.lastCall;
  expect({ fileName: uri.split('/').at(-1), content: contentsByUri.get(uri), ...options }).toEqual(
    CSV_FILE,
  );
});

it.each([
  ['ios', []],
  ['android', ['file:///cache/shared/Speed.csv']],
])('leaves on %s the shared copies %j', async (operatingSystem, expectedUris) => {
  Platform.OS = operatingSystem;

  await nativeFiles.shareFile(CSV_FILE);
  await nativeFiles.shareFile({ ...CSV_FILE, fileName: 'Speed.csv' });

  expect([...contentsByUri.keys()]).toEqual(expectedUris);
});
