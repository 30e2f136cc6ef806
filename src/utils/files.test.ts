import { getFileSize, toDataUri } from './files';

test.each([
  [1, 1, 'KB'],
  [348_160, 340, 'KB'],
  [1_258_291, 1.2, 'MB'],
])('%d bytes are %d %s', (byteCount, value, unit) => {
  expect(getFileSize(byteCount)).toEqual({ value, unit });
});

test('a data URI holds every byte of a file of several chunks', () => {
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);

  expect(toDataUri(bytes, 'image/png')).toBe(
    `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`,
  );
});
