import { showToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/errors';

/** Reports a failed action. It fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
