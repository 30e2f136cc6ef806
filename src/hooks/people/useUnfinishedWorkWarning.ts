import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

import type { DeactivationPreview } from './useEmployees';

/** Returns a function that names a preview's unsubmitted hours and open shift, if it has any. */
export function useUnfinishedWorkWarning(): (preview: DeactivationPreview) => string | undefined {
  const { t } = useTranslation('people');
  const { formatHours, formatInstant } = useFormat();
  const { timeZone } = useMe().firm;

  return function formatWarning({ unsubmittedHours, openShiftStartedAt }) {
    const sentences = [
      unsubmittedHours > 0 && t('deactivate.hours', { hours: formatHours(unsubmittedHours) }),
      openShiftStartedAt &&
        t('deactivate.shift', { start: formatInstant(openShiftStartedAt, timeZone) }),
    ].filter(Boolean);
    return sentences.length > 0 ? [...sentences, t('deactivate.wait')].join(' ') : undefined;
  };
}
