import { useState } from 'react';

import type { Option } from '@/components/ui';
import { useSearchText, type SearchText } from '@/hooks/useSearchText';
import type { QueryOf } from '@/lib/api';

export const BOARD_GROUPS = ['everyone', 'workingNow', 'unassigned'] as const;

export type BoardFilters = {
  group: (typeof BOARD_GROUPS)[number];
  client: Option | null;
  project: Option | null;
};

const NO_FILTERS: BoardFilters = { group: 'everyone', client: null, project: null };

type BoardFilterState = {
  filters: BoardFilters;
  search: SearchText;
  query: QueryOf<'/schedule-board'>;
  changeFilters: (changes: Partial<BoardFilters>) => void;
  clearFilters: () => void;
};

export function useBoardFilters(): BoardFilterState {
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = useSearchText();
  return {
    filters,
    search,
    query: {
      search: search.parameter,
      clientCompanyId: filters.client?.value,
      projectId: filters.project?.value,
      workingNow: filters.group === 'workingNow' || undefined,
      unassigned: filters.group === 'unassigned' || undefined,
    },
    changeFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters() {
      setFilters(NO_FILTERS);
      search.setText('');
    },
  };
}
