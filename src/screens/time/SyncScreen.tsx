import CloudSavingDone01Icon from '@hugeicons/core-free-icons/CloudSavingDone01Icon';
import ReloadIcon from '@hugeicons/core-free-icons/ReloadIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueGroupCard } from '@/components/sync/QueueGroupCard';
import { RefusedActions } from '@/components/sync/RefusedActions';
import { UnreadableQueue } from '@/components/sync/UnreadableQueue';
import { EntrySheet } from '@/components/timesheet/EntrySheet';
import {
  Banner,
  Button,
  EmptyState,
  Footer,
  List,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { useUnsyncedGroups } from '@/hooks/sync/useQueueItems';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useEntryEditor } from '@/hooks/timesheet/useEntryEditor';
import { getErrorMessage } from '@/lib/errors';
import { useQueueStore } from '@/store/queue';
import type { ItemGroup } from '@/utils/queueItems';

/** A section's title, or one of its items. */
type Row = string | ItemGroup;

function listSection(title: string, groups: ItemGroup[]): Row[] {
  return groups.length > 0 ? [`${title} · ${groups.length}`, ...groups] : [];
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { pending, refused } = useUnsyncedGroups();
  const { status, upload, failure } = useQueueStore();
  const { syncNow } = useSyncActions();
  const entryEditor = useEntryEditor();

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') return <SectionHeader title={row} />;
    return (
      <QueueGroupCard group={row}>
        {row.code && <RefusedActions group={row} onFixEntry={entryEditor.openFix} />}
      </QueueGroupCard>
    );
  }

  const emptyViews = {
    loading: <ListSkeleton />,
    unreadable: <UnreadableQueue />,
    loaded: (
      <EmptyState
        icon={CloudSavingDone01Icon}
        tone="success"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    ),
  };

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <List
        items={[
          ...listSection(t('needsAttention'), refused),
          ...listSection(t('pending'), pending),
        ]}
        getKey={(row) => (typeof row === 'string' ? row : row.items[0].id)}
        getItemType={(row) => typeof row}
        renderItem={renderRow}
        header={
          failure &&
          pending.length > 0 && (
            <Banner
              tone="warning"
              title={t('failure.title')}
              message={getErrorMessage(failure.error)}
            />
          )
        }
        empty={emptyViews[status]}
        onRefresh={syncNow}
      />
      {pending.length > 0 && (
        <Footer>
          <Button label={t('syncNow')} icon={ReloadIcon} loading={!!upload} onPress={syncNow} />
        </Footer>
      )}
      <EntrySheet editor={entryEditor} />
    </Screen>
  );
}
