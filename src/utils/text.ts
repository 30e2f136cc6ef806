/** Counts Unicode code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
