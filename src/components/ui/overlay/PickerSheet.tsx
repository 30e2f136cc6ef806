import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeSearchText } from '@/utils/text';

import { Button } from '../Button';
import { Checkbox } from '../Checkbox';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { List, type PagingProps } from '../layout/List';
import { RadioRow } from '../RadioRow';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import { ListSkeleton } from '../Skeleton';
import { Text } from '../Text';
import type { Option } from '../types';
import { Sheet, type SheetProps } from './Sheet';

export type PickerSource<Value extends string = string> = PagingProps & {
  options: readonly Option<Value>[];
  /** Defaults to true for a remote search or a long list. */
  searchable?: boolean;
  /** Makes the search remote: `options` are shown as given, and the caller filters them. */
  onSearchChange?: (text: string) => void;
  isLoading?: boolean;
  isError?: boolean;
  onRetry?: () => void;
  emptyMessage?: string;
};

type PickerSheetProps<Value extends string> = PickerSource<Value> &
  Pick<SheetProps, 'visible' | 'title' | 'onClose'> & {
    selectedValues: readonly string[];
    /** Called for each tapped option. A single-choice picker then closes. */
    onSelect: (option: Option<Value>) => void;
    multiple?: boolean;
  };

const MAX_SHORT_LIST_LENGTH = 7;

function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  searchText: string,
): readonly Option<Value>[] {
  const query = normalizeSearchText(searchText);
  if (query === '') return options;
  return options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(query),
  );
}

export function PickerSheet<Value extends string>({
  visible,
  title,
  onClose,
  options,
  selectedValues,
  onSelect,
  multiple = false,
  onSearchChange,
  searchable = Boolean(onSearchChange) || options.length > MAX_SHORT_LIST_LENGTH,
  isLoading,
  isError,
  onRetry,
  emptyMessage,
  onLoadMore,
  isLoadingMore,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const [searchText, setSearchText] = useState('');
  const isVirtualized = searchable || options.length > MAX_SHORT_LIST_LENGTH;

  function changeSearchText(text: string): void {
    setSearchText(text);
    onSearchChange?.(text);
  }

  function selectOption(option: Option<Value>): void {
    onSelect(option);
    if (!multiple) onClose();
  }

  function renderOption(option: Option<Value>): ReactElement {
    const { value, label, description } = option;
    const isSelected = selectedValues.includes(value);
    // Virtualized rows are recycled, so only the short list keys them.
    const key = isVirtualized ? undefined : value;
    return multiple ? (
      <Checkbox
        key={key}
        label={label}
        description={description}
        value={isSelected}
        onValueChange={() => selectOption(option)}
      />
    ) : (
      <RadioRow
        key={key}
        label={label}
        description={description}
        selected={isSelected}
        onPress={() => selectOption(option)}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (isLoading) return <ListSkeleton count={3} />;
    if (isError) return <ErrorState onRetry={onRetry} />;
    if (searchText !== '')
      return (
        <EmptyState
          icon={Search01Icon}
          title={t('noMatches.title')}
          message={t('noMatches.message')}
        />
      );
    return (
      <Text color="secondary" className="py-8 text-center">
        {emptyMessage ?? t('noOptions')}
      </Text>
    );
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      onClosed={() => changeSearchText('')}
      layout={isVirtualized ? 'fill' : 'scroll'}
      footer={multiple && <Button label={t('done')} onPress={onClose} />}
    >
      {searchable && (
        <View className="px-4 pt-1">
          <SearchField value={searchText} onChangeText={changeSearchText} />
        </View>
      )}
      {isVirtualized && (
        <List
          items={onSearchChange ? options : filterOptions(options, searchText)}
          getKey={(option) => option.value}
          renderItem={renderOption}
          empty={renderEmptyState()}
          gap={0}
          onLoadMore={onLoadMore}
          isLoadingMore={isLoadingMore}
        />
      )}
      {!isVirtualized &&
        (options.length > 0 ? (
          <RowGroup>{options.map(renderOption)}</RowGroup>
        ) : (
          renderEmptyState()
        ))}
    </Sheet>
  );
}
