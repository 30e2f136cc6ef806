import { i18n } from '@/lib/i18n';

/** What the server stores as the name of an anonymized employee, in every firm and language. */
const ANONYMIZED_NAME = /^Former employee (\d+)$/;

/**
 * Translates anonymized names throughout a parsed response, in place, so that no screen has to.
 * People's names are in members such as `fullName`, `employeeName` and `decidedByName`.
 */
export function translateAnonymizedNames(data: unknown): void {
  if (typeof data !== 'object' || data === null) return;
  for (const [key, value] of Object.entries(data)) {
    const match = typeof value === 'string' && key.endsWith('Name') && ANONYMIZED_NAME.exec(value);
    if (match)
      Object.assign(data, { [key]: i18n.t('privacy:anonymizedName', { number: match[1] }) });
    else translateAnonymizedNames(value);
  }
}
