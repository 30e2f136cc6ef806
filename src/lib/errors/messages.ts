import { i18n, NAMESPACES, type Namespace } from '@/lib/i18n';

import { ApiError, isForbidden } from './ApiError';

/** Returns the first text found for `keys` in any area; `area` is searched first. */
function findTranslation(keys: string[], area?: Namespace, values?: object): string | undefined {
  const ns: Namespace[] = [area ?? 'common', 'common', ...NAMESPACES];
  const key = keys.find((candidate) => i18n.exists(candidate, { ns }));
  return key && i18n.t(key, { ns, replace: values, defaultValue: '' });
}

/** Translates an API error code from the `errors` object of any area's locale file. */
export function getCodeMessage(code: string, area?: Namespace): string {
  return findTranslation([`errors.${code}`], area) ?? i18n.t('failures.unknown');
}

/** Returns a sentence for the user about any error. The problem's members fill placeholders. */
export function getErrorMessage(error: unknown, area?: Namespace): string {
  if (!(error instanceof ApiError)) return i18n.t('failures.unknown');
  if (isForbidden(error)) return i18n.t('failures.notAllowed');
  if (error.status === 429) return i18n.t('failures.throttled');
  if (error.kind !== 'refused') return i18n.t(`failures.${error.kind}`);
  return (
    findTranslation([`errors.${error.code}`], area, error.problem) ?? i18n.t('failures.unknown')
  );
}

/**
 * Translates a problem's `errors` to messages by field name. `errors.fields.FIELD.CODE` takes
 * precedence over `errors.CODE`.
 */
export function getFieldErrors(error: unknown, area?: Namespace): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const { field, code } of error instanceof ApiError ? error.fieldErrors : []) {
    messages[field] ??=
      findTranslation([`errors.fields.${field}.${code}`, `errors.${code}`], area) ??
      i18n.t('validation.invalid');
  }
  return messages;
}
