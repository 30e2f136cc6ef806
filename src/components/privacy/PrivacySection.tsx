import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useDataDownload } from '@/hooks/privacy/useDataDownload';
import { useOwnDeletionRequest } from '@/hooks/privacy/useDeletionRequests';
import { useAppNavigation } from '@/navigation/hooks';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation('privacy');
  const navigation = useAppNavigation();
  const download = useDataDownload();
  const status = useOwnDeletionRequest().data?.status;

  return (
    <>
      <SectionHeader title={t('title')} />
      <RowGroup>
        <ListRow
          title={t('download.action')}
          subtitle={t(download.isPending ? 'download.preparing' : 'download.hint')}
          icon={Download04Icon}
          tone="info"
          disabled={download.isPending}
          onPress={() => download.mutate()}
        />
        <ListRow
          title={t('own.action')}
          subtitle={status && status !== 'done' ? t(`own.${status}.title`) : undefined}
          icon={Delete02Icon}
          tone="danger"
          onPress={() => navigation.navigate('OwnDeletionRequest')}
        />
      </RowGroup>
    </>
  );
}
