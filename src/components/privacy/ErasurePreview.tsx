import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { Banner, SectionHeader, Spinner, Text } from '@/components/ui';
import { useUnfinishedWorkWarning } from '@/hooks/people/useUnfinishedWorkWarning';
import { useErasurePreview } from '@/hooks/privacy/useErasurePreview';

/** What HR may want to wait for or save before the employee's data is deleted. */
export function ErasurePreview({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const formatWarning = useUnfinishedWorkWarning();
  const { data, isError, retry } = useErasurePreview(employeeId);

  if (isError) {
    return (
      <Banner
        tone="danger"
        message={t('detail.previewFailed')}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
  }
  if (!data) return <Spinner />;

  const warning = formatWarning(data.work);
  return (
    <>
      {warning ? <Banner tone="warning" message={warning} /> : null}
      {data.attachments.length > 0 && (
        <>
          <SectionHeader title={t('detail.files')} />
          <Text variant="secondary">{t('detail.filesHint')}</Text>
          <AttachmentList attachments={data.attachments} />
        </>
      )}
    </>
  );
}
