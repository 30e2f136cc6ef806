// Shared yup rules. Messages are functions, so that they follow the language in use.
import { string, type StringSchema } from 'yup';

import { getLanguage, i18n } from '@/lib/i18n';
import { getFormatters } from '@/lib/i18n/formatters';
import { countFractionDigits, normalizeDecimal } from '@/utils/decimal';
import { countCharacters, countUtf8Bytes } from '@/utils/text';

const MAX_NAME_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 5000;
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

type OptionalText = StringSchema<string | undefined>;
type Bounds = { min?: number; max?: number };

export function getRequiredMessage(): string {
  return i18n.t('validation.required');
}

function formatBound(bound: number): string {
  return getFormatters(getLanguage()).formatNumber(bound);
}

/** Trimmed text whose length is counted in Unicode characters, as on the server. */
export function optionalText({ min = 0, max = MAX_NAME_LENGTH }: Bounds = {}): OptionalText {
  return string()
    .trim()
    .test(
      'minCharacters',
      () => i18n.t('validation.minCharacters', { min: formatBound(min) }),
      (text) => !text || countCharacters(text) >= min,
    )
    .test(
      'maxCharacters',
      () => i18n.t('validation.maxCharacters', { max: formatBound(max) }),
      (text) => !text || countCharacters(text) <= max,
    );
}

export function requiredText(bounds?: Bounds): StringSchema<string> {
  return optionalText(bounds).required(getRequiredMessage);
}

/** A picked value: an id, a date or a time of day. */
export function requiredChoice(): StringSchema<string> {
  return string().required(getRequiredMessage);
}

export function emailAddress(): StringSchema<string> {
  return requiredText({ max: MAX_EMAIL_LENGTH }).email(() => i18n.t('validation.email'));
}

/** Not trimmed: spaces are part of a password. */
export function password(): StringSchema<string> {
  return string()
    .required(getRequiredMessage)
    .test(
      'minCharacters',
      () => i18n.t('validation.minCharacters', { min: MIN_PASSWORD_LENGTH }),
      (text) => !text || countCharacters(text) >= MIN_PASSWORD_LENGTH,
    )
    .test(
      'maxBytes',
      () => i18n.t('validation.passwordTooLong'),
      (text) => !text || countUtf8Bytes(text) <= MAX_PASSWORD_BYTES,
    );
}

type DecimalRule = Bounds & { fractionDigits?: number };

function findDecimalError(text: string, rule: DecimalRule): string | undefined {
  const { min = 0, max = Infinity, fractionDigits = 2 } = rule;
  const decimal = normalizeDecimal(text);
  if (decimal === null) return i18n.t('validation.number');
  if (countFractionDigits(decimal) > fractionDigits) {
    return fractionDigits === 0
      ? i18n.t('validation.wholeNumber')
      : i18n.t('validation.fractionDigits', { max: fractionDigits });
  }
  if (Number(decimal) < min) return i18n.t('validation.min', { min: formatBound(min) });
  if (Number(decimal) > max) return i18n.t('validation.max', { max: formatBound(max) });
  return undefined;
}

/**
 * Optional number text with a decimal comma or point; by default at least 0, with at most two
 * fraction digits. Convert it with `parseDecimal` or `normalizeDecimal`.
 */
export function decimalText(rule: DecimalRule = {}): OptionalText {
  return string()
    .trim()
    .test('decimal', (text, context) => {
      const message = text && findDecimalError(text, rule);
      return message ? context.createError({ message }) : true;
    });
}

/** An optional date that is not before the date in the sibling field `startField`. */
export function endDate(startField = 'startDate'): StringSchema<string | null | undefined> {
  return string()
    .nullable()
    .test(
      'endBeforeStart',
      () => i18n.t('validation.endBeforeStart'),
      (end, { parent }) => !end || !parent[startField] || end >= parent[startField],
    );
}
