import { showToast } from '@/components/ui';
import { i18n } from '@/lib/i18n';

/** Reports that a change could not be written to the queue. */
export function showStorageFailure(): void {
  showToast({ message: i18n.t('sync:saveFailed'), tone: 'danger' });
}
