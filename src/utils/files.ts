const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;
/** Far below the number of arguments that an engine allows in one call. */
const CHUNK_BYTE_COUNT = 8192;

export const MAX_UPLOAD_BYTES = 10 * BYTES_PER_MEGABYTE;

export function getFileSize(byteCount: number): { value: number; unit: 'KB' | 'MB' } {
  return byteCount < BYTES_PER_MEGABYTE
    ? { value: Math.ceil(byteCount / BYTES_PER_KILOBYTE), unit: 'KB' }
    : { value: Math.round((byteCount / BYTES_PER_MEGABYTE) * 10) / 10, unit: 'MB' };
}

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

export function toDataUri(bytes: Uint8Array, mimeType: string): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return `data:${mimeType};base64,${btoa(chunks.join(''))}`;
}
