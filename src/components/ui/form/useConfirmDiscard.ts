import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlay/confirmationStore';

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('ui');
  const confirm = useConfirm();
  return () =>
    confirm({
      tone: 'danger',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
}
