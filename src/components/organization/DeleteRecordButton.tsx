import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { IconButton, showToast, useConfirm } from '@/components/ui';
import { useDeleteRecord, type Resource } from '@/hooks/organization/records';
import { useAppNavigation } from '@/navigation/hooks';

type Props = { resource: Resource; record: { id: string; name: string } };

/** The header button of an editor. The server refuses a record that is in use, with the reason. */
export function DeleteRecordButton({ resource, record }: Props): ReactElement {
  const { t } = useTranslation(['organization', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const deleteRecord = useDeleteRecord(resource);
  const { isSubmitting, setSubmitting } = useFormikContext();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name: record.name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      tone: 'danger',
      icon: Delete02Icon,
    });
    if (!isConfirmed) return;
    // A submitting form is locked, and closes without asking to discard its input.
    setSubmitting(true);
    try {
      await deleteRecord(record.id);
      showToast({ message: t('delete.done', { name: record.name }), tone: 'success' });
      navigation.goBack();
    } catch (error) {
      setSubmitting(false);
      showErrorToast(error);
    }
  }

  return (
    <IconButton
      icon={Delete02Icon}
      label={t('common:actions.delete')}
      color="danger"
      disabled={isSubmitting}
      onPress={() => void confirmAndDelete()}
    />
  );
}
