import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { Banner, SectionHeader, Spinner, Text } from '@/components/ui';
import { useEmployeeAttachments } from '@/hooks/attachments/useAttachments';
import { useUnfinishedWork } from '@/hooks/privacy/useUnfinishedWork';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

/** What HR may want to wait for or save before the employee's data is deleted. */
export function ErasurePreview({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation(['privacy', 'people', 'common']);
  const { formatHours, formatInstant } = useFormat();
  const { timeZone } = useMe().firm;
  const work = useUnfinishedWork(employeeId);
  const attachments = useEmployeeAttachments(employeeId);

  if (work.isError || attachments.isError) {
    const retry = (): void => void Promise.all([work.refetch(), attachments.refetch()]);
    return (
      <Banner
        tone="danger"
        message={t('detail.previewFailed')}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
  }
  if (!work.data || !attachments.data) return <Spinner />;

  const { unsubmittedHours, openShiftStartedAt } = work.data;
  const warnings = [
    unsubmittedHours > 0 && t('people:deactivate.hours', { hours: formatHours(unsubmittedHours) }),
    openShiftStartedAt &&
      t('people:deactivate.shift', { start: formatInstant(openShiftStartedAt, timeZone) }),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && (
        <Banner tone="warning" message={[...warnings, t('people:deactivate.wait')].join(' ')} />
      )}
      {attachments.data.length > 0 && (
        <>
          <SectionHeader title={t('detail.files')} />
          <Text variant="secondary">{t('detail.filesHint')}</Text>
          <AttachmentList attachments={attachments.data} />
        </>
      )}
    </>
  );
}
