import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { useMe } from '@/hooks/useMe';
import { queryClient } from '@/lib/query/queryClient';
import type { EntryValues } from '@/types/sync';

export type EntryFormValues = {
  projectId: string;
  workDate: string;
  /** As typed. */
  hours: string;
  description: string;
  billable: boolean;
};

/** A half-typed entry. It is stored on the phone, so a change of this type needs a migration. */
export type EntryDraft = {
  entryId: string;
  /** The saved entry, when the draft is an edit. */
  previous?: EntryValues;
  values: EntryFormValues;
};

const NO_DRAFTS: EntryDraft[] = [];

function getStorageKey(accountId: string): string {
  return `entry-drafts:${accountId}`;
}

function getDraftsQuery(accountId: string): {
  queryKey: string[];
  queryFn(): Promise<EntryDraft[]>;
  staleTime: 'static';
} {
  return {
    queryKey: ['entry-drafts', accountId],
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(getStorageKey(accountId))) ?? '[]'),
    staleTime: 'static',
  };
}

/** Stores `draft` as that of `entryId`, or removes it when `draft` is null. */
export async function storeEntryDraft(
  accountId: string,
  entryId: string,
  draft: EntryDraft | null,
): Promise<void> {
  const query = getDraftsQuery(accountId);
  try {
    await queryClient.ensureQueryData(query);
    const drafts = queryClient.setQueryData<EntryDraft[]>(query.queryKey, (stored = []) => [
      ...stored.filter((other) => other.entryId !== entryId),
      ...(draft ? [draft] : []),
    ]);
    await AsyncStorage.setItem(getStorageKey(accountId), JSON.stringify(drafts));
  } catch {
    // The text is still in the open form, and Save reports a storage failure.
  }
}

/** Reads a draft that `useEntryDrafts` has loaded, without rendering again on each keystroke. */
export function findEntryDraft(accountId: string, entryId: string): EntryDraft | undefined {
  const drafts = queryClient.getQueryData<EntryDraft[]>(getDraftsQuery(accountId).queryKey);
  return drafts?.find((draft) => draft.entryId === entryId);
}

/** The signed-in account's half-typed entries. They persist across a restart and a sign-out. */
export function useEntryDrafts(): EntryDraft[] {
  return useQuery(getDraftsQuery(useMe().id)).data ?? NO_DRAFTS;
}
