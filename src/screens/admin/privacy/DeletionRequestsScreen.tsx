import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/common';
import { DeletionRequestCard } from '@/components/privacy/DeletionRequestCard';
import { RecordRequestSheet } from '@/components/privacy/RecordRequestSheet';
import { Chips, EmptyState, FloatingAddButton, Screen, ScreenHeader } from '@/components/ui';
import { useDeletionRequests } from '@/hooks/privacy/useDeletionRequests';
import { useAppNavigation } from '@/navigation/hooks';

const STATUSES = ['open', 'done', 'declined'] as const;

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'organization']);
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const [isRecording, setIsRecording] = useState(false);
  const list = useDeletionRequests(status);

  return (
    <Screen>
      <ScreenHeader title={t('organization:home.deletionRequests')} />
      <QueryList
        list={list}
        hasAddButton
        header={
          <Chips
            options={STATUSES.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        getKey={(request) => request.id}
        renderItem={(request) => (
          <DeletionRequestCard
            request={request}
            onPress={() => navigation.navigate('DeletionRequestDetail', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Delete02Icon}
            title={t(`list.empty.${status}`)}
            message={t('list.emptyMessage')}
          />
        }
      />
      {list.items && (
        <FloatingAddButton label={t('record.title')} onPress={() => setIsRecording(true)} />
      )}
      <RecordRequestSheet
        visible={isRecording}
        onRecorded={() => setStatus('open')}
        onClose={() => setIsRecording(false)}
      />
    </Screen>
  );
}
