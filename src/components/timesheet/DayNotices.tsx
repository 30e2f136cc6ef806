import NoteEditIcon from '@hugeicons/core-free-icons/NoteEditIcon';
import Timer02Icon from '@hugeicons/core-free-icons/Timer02Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useEntryDrafts } from '@/hooks/timesheet/useEntryDrafts';
import type { EntryEditor } from '@/hooks/timesheet/useEntryEditor';
import { useFormat } from '@/hooks/useFormat';
import type { EntryProposal } from '@/utils/timesheet/suggestions';
import type { WorkDay } from '@/utils/workCalendar';

import { DAY_OFF_ICONS, getDayOffKind } from './dayOff';

export function DayOffNotice({ day }: { day: WorkDay }): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const kind = getDayOffKind(day);
  if (!kind) return null;
  const message = t(`day.${kind}`, { name: day.holiday?.name });
  return <Banner tone="neutral" icon={DAY_OFF_ICONS[kind]} message={message} />;
}

/** Offers each half-typed entry, of any date. */
export function DraftNotices({ editor }: { editor: EntryEditor }): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const { formatDate } = useFormat();
  // The draft that is being typed, or was just closed, is not offered.
  const drafts = useEntryDrafts().filter(({ entryId }) => entryId !== editor.session?.entryId);
  return (
    <>
      {drafts.map((draft) => (
        <Banner
          key={draft.entryId}
          tone="warning"
          icon={NoteEditIcon}
          message={t('day.draft', { date: formatDate(draft.values.workDate, 'weekdayDate') })}
          action={{ label: t('common:actions.continue'), onPress: () => editor.openDraft(draft) }}
        />
      ))}
    </>
  );
}

type ProposalProps = { proposal: EntryProposal; onAdd(): void };

export function ProposalNotice({ proposal, onAdd }: ProposalProps): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const { formatHours } = useFormat();
  return (
    <Banner
      icon={Timer02Icon}
      message={t('day.proposal', {
        hours: formatHours(proposal.hours),
        project: proposal.projectCode,
      })}
      action={{ label: t('common:actions.add'), onPress: onAdd }}
    />
  );
}
