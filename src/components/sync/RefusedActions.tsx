import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, TextLink } from '@/components/ui';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useAppNavigation } from '@/navigation/hooks';
import type { EntryValues } from '@/types/sync';
import { isShiftChange, type ItemGroup } from '@/utils/queueItems';

type Props = { group: ItemGroup; onFixEntry(entry: EntryValues, previous?: EntryValues): void };

/** Fix opens the editor with what was refused. A retry sends it unchanged. */
export function RefusedActions({ group, onFixEntry }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { retry, discard } = useSyncActions();
  const { subjectId, items } = group;
  const [first] = items;
  const last = items.at(-1) ?? first;

  function openEditor(): void {
    if (isShiftChange(last)) {
      navigation.navigate('ShiftEditor', { date: last.workDate, shiftId: subjectId });
    } else {
      onFixEntry(last.entry, first.kind === 'entryUpdate' ? first.previous : undefined);
    }
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-5 gap-y-1">
      <TextLink
        label={t('discard.action')}
        variant="label"
        color="danger"
        onPress={() => discard(subjectId)}
        className="mr-auto"
      />
      <TextLink label={t('retry')} variant="label" onPress={() => retry(subjectId)} />
      {last.kind !== 'entryDelete' && (
        <Button label={t('fix')} size="small" onPress={openEditor} className="min-w-20" />
      )}
    </View>
  );
}
