import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  SelectField,
  TextLink,
  type Action,
  type Option,
  type SelectFieldProps,
} from '@/components/ui';
import type { SearchText } from '@/hooks/useSearchText';
import { useSoleOptionDefault } from '@/hooks/organization/useSoleOptionDefault';
import { usePermission } from '@/hooks/useMe';
import type { PagedList } from '@/hooks/usePagedList';

export type RecordFieldProps = Omit<SelectFieldProps, 'options' | 'label'> & { label?: string };

type Props<Item> = Omit<SelectFieldProps, 'options'> & {
  list: PagedList<Item>;
  toOption(item: Item): Option;
  search: SearchText;
  /** Offered to HR while there is nothing to choose. */
  addAction: Action;
};

const MAX_UNSEARCHED_OPTIONS = 7;

/** A select field over a paged list that the server searches. If required, it takes a sole option. */
export function RecordSelectField<Item>({
  list,
  toOption,
  search,
  addAction,
  className,
  ...fieldProps
}: Props<Item>): ReactElement {
  const { t } = useTranslation('organization');
  const canAdd = usePermission('manage_organization');
  const options = list.items?.map(toOption) ?? [];
  const isEmpty = list.items?.length === 0 && !search.wasUsed;
  const isSearchable = search.wasUsed || options.length > MAX_UNSEARCHED_OPTIONS;
  const hasSoleOption = fieldProps.required && options.length === 1 && !search.wasUsed;
  useSoleOptionDefault(fieldProps.name, hasSoleOption ? options[0]?.value : undefined);

  return (
    <View className={className}>
      <SelectField
        options={options}
        searchable={isSearchable}
        onSearchChange={search.setText}
        isLoading={!list.items && !list.error}
        isError={Boolean(list.error)}
        onRetry={() => void list.refetch()}
        onLoadMore={list.hasMore ? list.loadMore : undefined}
        isLoadingMore={list.isLoadingMore}
        emptyMessage={t(canAdd ? 'select.empty' : 'select.askHr')}
        {...fieldProps}
      />
      {isEmpty && canAdd && !fieldProps.disabled && (
        <TextLink icon={Add01Icon} className="self-start" {...addAction} />
      )}
    </View>
  );
}
