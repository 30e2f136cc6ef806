import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showStorageFailure } from '@/components/sync/showStorageFailure';
import { Button, ButtonRow, Checkbox, RowGroup, Sheet, showToast, Text } from '@/components/ui';
import { useEntryQueue } from '@/hooks/sync/useEntryQueue';
import { useFormat } from '@/hooks/useFormat';
import { getCodeMessage } from '@/lib/errors';
import { createId } from '@/lib/ids';
import type { EntryValues } from '@/types/sync';
import { planCopy, type CopyItem } from '@/utils/timesheet/copyPlan';
import type { TimesheetWeek } from '@/utils/timesheet/entryRules';
import { sumHours } from '@/utils/timesheet/hours';

type RowProps = { item: CopyItem; onSelect(isSelected: boolean): void };

function CopyRow({ item, onSelect }: RowProps): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDate, formatHours } = useFormat();
  const { entry, refusalCode, warning } = item;
  const day = formatDate(entry.workDate, 'shortWeekdayDay');
  const note = refusalCode
    ? getCodeMessage(refusalCode, 'timesheet')
    : warning && t(`copy.warnings.${warning}`);
  return (
    <View>
      <Checkbox
        label={`${day} · ${formatHours(entry.hours)} · ${entry.projectName}`}
        description={entry.description}
        value={item.isSelected}
        disabled={refusalCode !== null}
        onValueChange={onSelect}
      />
      {note && (
        <Text variant="secondary" color={refusalCode ? 'danger' : 'warning'} className="-mt-1 pb-2">
          {note}
        </Text>
      )}
    </View>
  );
}

type Props = {
  label: string;
  week: TimesheetWeek;
  sources: EntryValues[];
  /** The number of days from each source entry to its copy. */
  dayOffset: number;
  className?: string;
};

/** Opens a list of the copies to be made, which names those that a rule refuses. */
export function CopyEntriesButton({
  label,
  week,
  sources,
  dayOffset,
  className,
}: Props): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const { formatHours } = useFormat();
  const { createEntries } = useEntryQueue();
  const [phase, setPhase] = useState<'closed' | 'open' | 'saving'>('closed');
  // The plan is fixed while the sheet is open, so that its own copies do not show as duplicates.
  const [openedWeek, setOpenedWeek] = useState(week);
  const [selectionsById, setSelectionsById] = useState<Record<string, boolean>>({});

  const items = planCopy(openedWeek, sources, dayOffset, selectionsById);
  const selectedEntries = items.filter((item) => item.isSelected).map((item) => item.entry);

  function openSheet(): void {
    setOpenedWeek(week);
    setSelectionsById({});
    setPhase('open');
  }

  async function copyEntries(): Promise<void> {
    if (phase !== 'open') return;
    setPhase('saving');
    try {
      await createEntries(selectedEntries.map((entry) => ({ ...entry, id: createId() })));
      setPhase('closed');
      showToast({ message: t('copy.done', { count: selectedEntries.length }), tone: 'success' });
    } catch {
      setPhase('open');
      showStorageFailure();
    }
  }

  const closeSheet = (): void => setPhase('closed');
  const footer = (
    <ButtonRow>
      <Button variant="outline" label={t('common:actions.cancel')} onPress={closeSheet} />
      <Button
        label={t('copy.confirm', { hours: formatHours(sumHours(selectedEntries)) })}
        loading={phase === 'saving'}
        disabled={selectedEntries.length === 0}
        onPress={copyEntries}
      />
    </ButtonRow>
  );

  return (
    <>
      <Button
        variant="tinted"
        icon={Copy01Icon}
        label={label}
        onPress={openSheet}
        className={className}
      />
      <Sheet visible={phase !== 'closed'} title={label} onClose={closeSheet} footer={footer}>
        <RowGroup>
          {items.map((item) => (
            <CopyRow
              key={item.entry.id}
              item={item}
              onSelect={(isSelected) =>
                setSelectionsById({ ...selectionsById, [item.entry.id]: isSelected })
              }
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
