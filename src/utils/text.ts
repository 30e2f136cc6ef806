/** Counts Unicode code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Removes case and diacritics, so that "tomas" matches "Tomás". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
