import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatches, QueryList } from '@/components/common';
import {
  EmptyState,
  FloatingAddButton,
  Screen,
  ScreenHeader,
  SearchField,
  type Action,
  type IconSource,
} from '@/components/ui';
import type { SearchText } from '@/hooks/useSearchText';
import type { PagedList } from '@/hooks/usePagedList';

type Props<Item> = {
  title: string;
  list: PagedList<Item>;
  search: SearchText;
  searchPlaceholder: string;
  empty: { icon: IconSource; title: string; message: string };
  addAction: Action;
  renderItem(item: Item): ReactElement;
};

/** The frame of an Admin list: header, search, paged cards, "Add first" and the add button. */
export function RecordList<Item extends { id: string }>({
  title,
  list,
  search,
  searchPlaceholder,
  empty,
  addAction,
  renderItem,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const isEmpty = list.items?.length === 0 && !search.parameter;

  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryList
        list={list}
        getKey={(item) => item.id}
        renderItem={renderItem}
        hasAddButton
        header={
          (!isEmpty || search.wasUsed) && (
            <SearchField
              value={search.text}
              onChangeText={search.setText}
              placeholder={searchPlaceholder}
            />
          )
        }
        empty={
          isEmpty ? (
            <EmptyState
              {...empty}
              action={{ label: t('actions.addFirst'), onPress: addAction.onPress }}
            />
          ) : (
            <NoMatches />
          )
        }
      />
      {list.items && !isEmpty && <FloatingAddButton {...addAction} />}
    </Screen>
  );
}
