import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, SearchField } from '@/components/ui';
import type { SearchText } from '@/hooks/useSearchText';
import type { TaskFilter } from '@/utils/tasks';

type Props = {
  search: SearchText;
  filters: TaskFilter[];
  filter: TaskFilter;
  onChangeFilter(filter: TaskFilter): void;
};

export function TaskFilters({ search, filters, filter, onChangeFilter }: Props): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <>
      <SearchField
        placeholder={t('list.search')}
        value={search.text}
        onChangeText={search.setText}
      />
      <Chips
        options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filter}
        onChange={onChangeFilter}
      />
    </>
  );
}
