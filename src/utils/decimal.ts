const DECIMAL_PATTERN = /^(-?)(\d*)(?:[.,](\d*))?$/;

/**
 * Converts typed text with a decimal comma or point to a decimal string with a point: ` 90,5 `
 * gives `90.5`. Returns null for anything else, grouping separators (`1,200.50`) included.
 */
export function normalizeDecimal(text: string): string | null {
  const [, sign = '', integer = '', fraction = ''] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (!integer && !fraction) return null;
  return `${sign}${integer.replace(/^0+/, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}

/** Like `normalizeDecimal`, as a number. Money stays a string: use `normalizeDecimal` for it. */
export function parseDecimal(text: string): number | null {
  const decimal = normalizeDecimal(text);
  return decimal === null ? null : Number(decimal);
}

/** Counts the digits after the point of a normalized decimal string. */
export function countFractionDigits(decimal: string): number {
  return decimal.split('.')[1]?.length ?? 0;
}
