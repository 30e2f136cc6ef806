import { useState } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { createId } from '@/lib/ids';
import type { EntryValues } from '@/types/sync';

import { findEntryDraft, type EntryDraft, type EntryFormValues } from './useEntryDrafts';

export type EditorSession = EntryDraft & {
  /** Differs for each opening, so that the form remounts with its initial state. */
  key: string;
  /** `resume` continues a half-typed entry, and `fix` repairs one that the server refused. */
  mode: 'new' | 'edit' | 'resume' | 'fix';
};

type NewEntry = Pick<EntryValues, 'workDate' | 'projectId' | 'billable'> & { hours?: number };

export type EntryEditor = {
  /** The last session stays set while its sheet closes. */
  session: EditorSession | null;
  isOpen: boolean;
  openNew(entry: NewEntry): void;
  openEdit(entry: EntryValues): void;
  openDraft(draft: EntryDraft): void;
  /** Without `previous`, saving creates the entry under the same id. */
  openFix(entry: EntryValues, previous?: EntryValues): void;
  close(): void;
};

/** The state of an `EntrySheet`. */
export function useEntryEditor(): EntryEditor {
  const { formatDecimalInput } = useFormat();
  const { id: accountId } = useMe();
  const [session, setSession] = useState<EditorSession | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSession(mode: EditorSession['mode'], draft: EntryDraft): void {
    setSession({ ...draft, mode, key: createId() });
    setIsOpen(true);
  }

  function toFormValues(entry: NewEntry & { description?: string }): EntryFormValues {
    const { projectId, workDate, hours, description = '', billable } = entry;
    const hoursText = hours === undefined ? '' : formatDecimalInput(hours);
    return { projectId, workDate, hours: hoursText, description, billable };
  }

  return {
    session,
    isOpen,
    openNew: (entry) => openSession('new', { entryId: createId(), values: toFormValues(entry) }),
    openEdit(entry) {
      const draft = findEntryDraft(accountId, entry.id);
      const values = draft?.values ?? toFormValues(entry);
      openSession(draft ? 'resume' : 'edit', { entryId: entry.id, previous: entry, values });
    },
    openDraft: (draft) => openSession('resume', draft),
    openFix: (entry, previous) =>
      openSession('fix', { entryId: entry.id, previous, values: toFormValues(entry) }),
    close: () => setIsOpen(false),
  };
}
