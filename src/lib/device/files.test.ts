import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  const joinUri = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');
  return {
    Paths: { cache: 'file:///cache' },
    Directory: function Directory(...segments) {
      const uri = joinUri(segments);
      return { uri, exists: true, create: () => undefined, delete: () => mockDisk.clear() };
    },
    File: function File(...segments) {
      const uri = joinUri(segments);
      return {
        uri,
        name: uri.split('/').at(-1),
        size: mockDisk.get(uri)?.length,
        create: () => undefined,
        write: (bytes) => mockDisk.set(uri, bytes),
      };
    },
  };
});

const pdf = { name: 'hours.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(37, 0, 255) };

beforeEach(() => mockDisk.clear());

describe.each([
  ['pickPhoto', launchImageLibraryAsync],
  ['takePhoto', launchCameraAsync],
])('%s', (method, launchPicker) => {
  test('describes the compressed copy, not the original', async () => {
    const uri = 'file:///cache/copy.jpg';
    mockDisk.set(uri, new Uint8Array(40));
    launchPicker.mockResolvedValue({ assets: [{ uri, fileName: 'IMG_1.HEIC', fileSize: 900 }] });
    expect(await files[method]()).toEqual({
      uri,
      name: 'copy.jpg',
      size: 40,
      mimeType: 'image/jpeg',
    });
  });

  test('gives null when it is cancelled', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await files[method]()).toBeNull();
  });
});

test('a cancelled document picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickDocument()).toBeNull();
});

test('a document whose provider reports no size or type has both', async () => {
  const asset = { uri: 'file:///cache/people.csv', name: 'people.csv' };
  mockDisk.set(asset.uri, new Uint8Array(7));
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
  expect(await files.pickDocument()).toEqual({
    ...asset,
    size: 7,
    mimeType: 'application/octet-stream',
  });
});

test('the share sheet receives a file with the downloaded bytes', async () => {
  await files.share(pdf);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(mockDisk.get(uri)).toEqual(pdf.bytes);
  expect(options.mimeType).toBe('application/pdf');
});

test('a shared file stays in its directory, whatever its name', async () => {
  await files.share({ ...pdf, name: '../Q1/hours #2.pdf' });
  expect([...mockDisk.keys()]).toEqual(['file:///cache/exports/..-Q1-hours -2.pdf']);
});

test('sharing removes the previously shared file', async () => {
  await files.share({ ...pdf, name: 'payroll.pdf' });
  await files.share(pdf);
  expect([...mockDisk.keys()]).toEqual(['file:///cache/exports/hours.pdf']);
});
